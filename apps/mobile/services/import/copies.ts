import { isPdf } from '@tjt/core/import/ticket/read-ticket';
import { Directory, File, Paths } from 'expo-file-system';

const HEADER_BYTES = 1024;

/** The picker copies into the cache. Before that, iOS has put a copy of its own into tmp/APP_ID-Inbox. */
function pickerFolders(): Directory[] {
  const temporary = new Directory(Paths.cache.uri.replace(/Library\/Caches\/?$/, 'tmp/'));
  const inboxes = entriesOf(temporary).filter(entry => entry instanceof Directory && entry.name.endsWith('-Inbox'));
  return [new Directory(Paths.cache, 'DocumentPicker'), ...(inboxes as Directory[])];
}

/** A shared file is copied to the top of the cache on Android, and of the app group's container on iOS. */
function shareFolders(): Directory[] {
  return [Paths.cache, ...Object.values(Paths.appleSharedContainers)];
}

/** iOS names one folder both /var and /private/var. */
const comparable = (uri: string): string => uri.replace('file:///private/', 'file:///').replace(/\/$/, '');

/** False for the user's own file, which Android hands over where it lies in shared storage. */
export function isSharedCopy(uri: string): boolean {
  const folder = comparable(uri.slice(0, uri.lastIndexOf('/')));
  return shareFolders().some(own => comparable(own.uri) === folder);
}

export function deleteSharedCopy(uri: string): void {
  if (isSharedCopy(uri)) attempt(() => new File(uri).delete());
}

export function deletePickedCopies(): void {
  for (const file of pickerFolders().flatMap(filesIn)) attempt(() => file.delete());
}

/** Deletes the tickets that a crash left behind, and spares one that is about to be read. */
export function sweepCopies(spared?: string): void {
  deletePickedCopies();
  const sparedName = spared && attempt(() => new File(spared).name);
  for (const file of shareFolders().flatMap(filesIn)) {
    if (file.name !== sparedName) attempt(() => holdsPdf(file) && file.delete());
  }
}

/** Other parts of the app keep files in these folders too, and a shared PDF can have any name. */
function holdsPdf(file: File): boolean {
  if (/\.pdf$/i.test(file.name)) return true;
  const handle = file.open();
  try {
    return isPdf(handle.readBytesSync(Math.min(HEADER_BYTES, file.size)));
  } finally {
    handle.close();
  }
}

function entriesOf(folder: Directory): (File | Directory)[] {
  return attempt(() => (folder.exists ? folder.list() : [])) ?? [];
}

function filesIn(folder: Directory): File[] {
  return entriesOf(folder).filter(entry => entry instanceof File);
}

/** What cannot be deleted now is tried again at the next start. The error is dropped, since it names the file. */
function attempt<Value>(action: () => Value): Value | undefined {
  try {
    return action();
  } catch {
    return undefined;
  }
}
