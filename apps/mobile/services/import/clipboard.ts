import { getStringAsync } from 'expo-clipboard';
import { logger } from '../logger';

/** Empty if the clipboard holds no text, or may not be read. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(error => {
    logger.warn('Could not read the clipboard', error);
    return '';
  });
}
