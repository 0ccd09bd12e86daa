import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { deletePickedCopies, deleteSharedCopy } from './copies';
import type { TicketFile } from './ticket-file';

function ticketAt(uri: string, discard: () => void): TicketFile {
  return { size: () => new File(uri).size, bytes: () => new File(uri).bytes(), discard };
}

/** Null if the traveller picks nothing. */
export async function pickTicket(): Promise<TicketFile | null> {
  try {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
    return assets ? ticketAt(assets[0].uri, deletePickedCopies) : null;
  } catch (error) {
    deletePickedCopies();
    throw error;
  }
}

export function sharedTicket(uri: string): TicketFile {
  return ticketAt(uri, () => deleteSharedCopy(uri));
}
