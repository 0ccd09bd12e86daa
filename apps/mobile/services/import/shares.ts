import { File, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { deleteSharedCopy, isSharedCopy, sweepCopies } from './copies';

/** iOS sends `path`, a URI. Android sends the other two, and `filePath` is not a URI. */
interface SharedEntry {
  path?: string;
  filePath?: string | null;
  contentUri?: string;
}

/**
 * Reports each shared file, and deletes leftovers. It takes the module's own event, because the library's hook drops
 * the content URI, and nothing else may read a file in Android's shared storage. `onFile` says whether it took the file.
 */
export function watchShares(onFile: (uri: string) => Promise<boolean>): () => void {
  // iOS copies a file before it opens the app with this link. The sweep then waits to learn which file that is.
  if (!getLinkingURL()?.includes('://dataUrl=')) sweepCopies();

  let offers = 0;
  const offer = async (uri: string): Promise<void> => {
    const turn = ++offers;
    // A later share has swept this copy away already, and its own may have the same name.
    if (!(await onFile(uri)) && turn === offers) deleteSharedCopy(uri);
  };

  const subscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
    // Otherwise iOS would report the same file each time the app comes to the front.
    ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    const { files = [] }: { files?: SharedEntry[] } = typeof value === 'string' ? JSON.parse(value) : value;
    const uri = files.map(uriOf).find(Boolean);
    sweepCopies(uri);
    if (uri) void offer(uri);
  });
  return () => subscription?.remove();
}

function uriOf({ path, filePath, contentUri }: SharedEntry): string | undefined {
  if (!filePath || !isSharedCopy(`file://${filePath}`)) return path ?? contentUri;
  return new File(Paths.cache, filePath.slice(filePath.lastIndexOf('/') + 1)).uri;
}
