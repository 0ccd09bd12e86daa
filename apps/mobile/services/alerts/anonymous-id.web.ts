const KEY = 'anonymous-id';

export async function readAnonymousId(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeAnonymousId(id: string): Promise<void> {
  localStorage.setItem(KEY, id);
}
