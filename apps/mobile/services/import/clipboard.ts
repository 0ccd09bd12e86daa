import { getStringAsync } from 'expo-clipboard';

/** Empty if the clipboard holds no text, or may not be read. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => '');
}
