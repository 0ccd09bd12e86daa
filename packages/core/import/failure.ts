import type { TripDraft } from '../journey/draft.ts';
import { TRAIN_TYPES, UNSUPPORTED_TYPE_MESSAGE } from '../model/train.ts';
import { MAX_PAGES, MAX_TRAINS } from './limits.ts';

/** Fixed texts, so that nothing of a ticket can reach a log through a message. */
const EXPLANATIONS = {
  'file-too-large': 'The file is larger than 10 MB, which no ticket is.',
  'too-many-pages': `The PDF has more than ${MAX_PAGES} pages, which no ticket has.`,
  'too-much-text': 'There are more than 100,000 characters of text. Import one ticket or connection at a time.',
  'too-many-trains': `There are more than ${MAX_TRAINS} trains. Import one ticket or connection at a time.`,
  'too-slow': 'Reading the PDF took too long and was given up.',
  'not-opened': 'The file could not be opened. Save it to this device and try again.',
  'no-reader': 'The PDF reader could not be loaded. Check your connection and try again.',
  'not-a-pdf': 'The file is not a PDF.',
  damaged: 'The PDF is damaged. Download the ticket again.',
  password: 'The PDF is protected by a password. Use the ticket as you downloaded it.',
  'no-text': 'The PDF is a scan or a picture with no text. Use the ticket as you downloaded it.',
  'no-itinerary': 'The PDF has no table “Ihre Reiseverbindung”, so it does not say which trains you take.',
  'link-only': 'A link alone holds no trip. Copy the whole text that DB Navigator or bahn.de shares.',
  'no-connection': 'The text holds no connection. Copy the whole text that DB Navigator or bahn.de shares.',
  'changes-omitted':
    'This summary names only the first and the last train, and omits the changes. ' +
    'Share the connection from DB Navigator instead, or import the ticket.',
  'no-date': 'The date of travel is missing, or is not a date in the form DD.MM.YYYY.',
  incomplete: 'A train, a station or a time is missing, so part of the connection may be cut off.',
  'regional-only': `This connection has none of these trains: ${TRAIN_TYPES.join(', ')}.`,
};

export type Cause = keyof typeof EXPLANATIONS;

export interface ImportFailure {
  cause: Cause;
  /** What is certain all the same, to pre-fill the manual form. */
  found: Partial<TripDraft>;
}

export function failure(cause: Cause, found: Partial<TripDraft> = {}): ImportFailure {
  return { cause, found };
}

export function describeFailure({ cause }: ImportFailure): { title: string; explanation: string } {
  const title = cause === 'regional-only' ? UNSUPPORTED_TYPE_MESSAGE : 'Could not read this ticket';
  return { title, explanation: EXPLANATIONS[cause] };
}
