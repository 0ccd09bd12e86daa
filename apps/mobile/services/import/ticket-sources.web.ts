import { getDocumentAsync } from 'expo-document-picker';
import type { TicketFile } from './ticket-file';

/** Null if the traveller picks nothing. A browser makes no copy: it lends the file until its address is revoked. */
export async function pickTicket(): Promise<TicketFile | null> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false });
  const { file, uri = '' } = assets?.[0] ?? {};
  if (!file) return null;
  return {
    size: () => file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}

export function sharedTicket(): TicketFile {
  throw new Error('Files cannot be shared to a browser');
}
