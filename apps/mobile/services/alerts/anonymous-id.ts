import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'anonymous-id';

// The background task runs on a locked phone, and the id must stay out of backups.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readAnonymousId(): Promise<string | null> {
  return getItemAsync(KEY, OPTIONS);
}

export function writeAnonymousId(id: string): Promise<void> {
  return setItemAsync(KEY, id, OPTIONS);
}
