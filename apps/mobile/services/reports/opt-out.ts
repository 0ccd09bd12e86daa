import { File, Paths } from 'expo-file-system';

// A file, since it can be read at once, also on a locked phone and when the database does not open.
const marker = (): File => new File(Paths.document, 'no-error-reports');

export function readOptOut(): boolean {
  return marker().exists;
}

export function writeOptOut(isOptedOut: boolean): void {
  if (isOptedOut === readOptOut()) return;
  if (isOptedOut) marker().create();
  else marker().delete();
}
