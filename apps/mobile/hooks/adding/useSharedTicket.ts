import { useShareIntent } from 'expo-share-intent';
import { useEffect } from 'react';
import { t } from '../../constants/language';
import { interruptWith } from '../../context/interrupt';
import { watchShares } from '../../services/import/shares';

/** Opens the Add sheet with a PDF or a text shared from another app, and deletes the copies that a crash left behind. */
export function useSharedTicket(): void {
  // The order matters: the sweep must be over before the library asks for a waiting share, which Android then copies.
  useEffect(
    () =>
      watchShares({
        onFile: sharedFile => interruptWith({ kind: 'add', sharedFile }, t('importing.readSharedTicket')),
        onText: sharedText => void interruptWith({ kind: 'add', sharedText }, t('importing.readSharedText')),
      }),
    []
  );
  useShareIntent({ resetOnBackground: false });
}
