import { useShareIntent } from 'expo-share-intent';
import { useEffect } from 'react';
import { interruptWith } from '../../context/interrupt';
import { watchShares } from '../../services/import/shares';

/** Opens the Add sheet with a PDF shared from another app, and deletes the copies that a crash left behind. */
export function useSharedTicket(): void {
  // The order matters: the sweep must be over before the library asks for a waiting share, which Android then copies.
  useEffect(() => watchShares(sharedFile => interruptWith({ kind: 'add', sharedFile }, 'Read the ticket')), []);
  useShareIntent({ resetOnBackground: false });
}
