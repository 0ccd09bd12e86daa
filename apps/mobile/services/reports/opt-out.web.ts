const KEY = 'no-error-reports';

export function readOptOut(): boolean {
  return localStorage.getItem(KEY) !== null;
}

export function writeOptOut(isOptedOut: boolean): void {
  if (isOptedOut) localStorage.setItem(KEY, 'true');
  else localStorage.removeItem(KEY);
}
