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

interface Share {
  files?: SharedEntry[];
  text?: string | null;
  /** iOS sends these in place of the text where an app shares a link as a second item. */
  weburls?: { url: string }[];
}

interface ShareListeners {
  /** Says whether it took the file. */
  onFile(uri: string): Promise<boolean>;
  onText(text: string): void;
}

/**
 * Reports each shared file or text, and deletes leftovers. It takes the module's own event, because the library's hook
 * drops the content URI, and nothing else may read a file in Android's shared storage.
 */
export function watchShares({ onFile, onText }: ShareListeners): () => void {
  const key = getShareExtensionKey();
  // iOS copies a file before it opens the app with this link. The sweep then waits to learn which file that is.
  if (!getLinkingURL()?.includes('://dataUrl=')) {
    sweepCopies();
    // iOS hands a text over on disk, where a crash can leave it. A share that waits on Android must stay.
    if (!ShareIntentModule?.hasShareIntent(key)) ShareIntentModule?.clearShareIntent(key);
  }

  let offers = 0;
  const offer = async (uri: string): Promise<void> => {
    const turn = ++offers;
    // A later share has swept this copy away already, and its own may have the same name.
    if (!(await onFile(uri)) && turn === offers) deleteSharedCopy(uri);
  };

  const subscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
    // Otherwise iOS would keep a text on disk, and report the same share each time the app comes to the front.
    ShareIntentModule?.clearShareIntent(key);
    const { files = [], text, weburls }: Share = typeof value === 'string' ? JSON.parse(value) : value;
    const uri = files.map(uriOf).find(Boolean);
    const sharedText = text ?? weburls?.[0]?.url;
    sweepCopies(uri);
    if (uri) void offer(uri);
    else if (sharedText) onText(sharedText);
  });
  return () => subscription?.remove();
}

function uriOf({ path, filePath, contentUri }: SharedEntry): string | undefined {
  if (!filePath || !isSharedCopy(`file://${filePath}`)) return path ?? contentUri;
  return new File(Paths.cache, filePath.slice(filePath.lastIndexOf('/') + 1)).uri;
}
