import { failure, type ImportFailure } from '@tjt/core/import/failure';
import { isFailure, type ImportResult } from '@tjt/core/import/itinerary';
import { MAX_FILE_BYTES } from '@tjt/core/import/limits';
import { readTicket } from '@tjt/core/import/ticket/read-ticket';
import { loadPdfJs } from './load-pdfjs';

/** A PDF that was picked or shared. */
export interface TicketFile {
  size(): number;
  bytes(): Promise<Uint8Array>;
  /** Deletes the app's copy, if there is one. It never throws. */
  discard(): void;
}

/** The copy is gone before parsing begins, so neither a failure nor closing the sheet can leave it behind. */
export async function importTicket(file: TicketFile): Promise<ImportResult> {
  const bytes = await takeBytes(file);
  return isFailure(bytes) ? bytes : readTicket(bytes, loadPdfJs);
}

async function takeBytes(file: TicketFile): Promise<Uint8Array | ImportFailure> {
  try {
    return file.size() > MAX_FILE_BYTES ? failure('file-too-large') : await file.bytes();
  } catch {
    return failure('not-opened');
  } finally {
    file.discard();
  }
}
