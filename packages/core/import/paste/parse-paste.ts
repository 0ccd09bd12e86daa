import { failure } from '../failure.ts';
import { isFailure, itineraryOf, type ImportResult } from '../itinerary.ts';
import { MAX_CHARACTERS } from '../limits.ts';
import { BARRIER, tidy } from '../text.ts';
import { navigatorLegs } from './navigator.ts';
import { summaryLegs } from './summary.ts';

const LINK = /https?:\/\/\S+/gi;
/** What ends a name or a product, also in a text whose lines were joined. */
const SEPARATOR = /•|(?:verbindung\s+ansehen|view\s+(?:journey|connection)):?/gi;
/** Quoting in a mail, and bold or italics in a chat. */
const MARKUP = /[>*_]/g;

/** The trips in a connection copied from DB Navigator or bahn.de, with any text around it. */
export function parsePaste(pasted: string): ImportResult {
  if (pasted.length > MAX_CHARACTERS) return failure('too-much-text');
  const text = tidy(pasted.replace(LINK, BARRIER).replace(SEPARATOR, `\n${BARRIER}\n`).replace(MARKUP, ' '));

  const summaries = summaryLegs(text);
  if (isFailure(summaries)) return summaries;
  const legs = [...navigatorLegs(text), ...summaries];
  if (legs.length > 0) return itineraryOf(legs);
  return failure(pasted.search(LINK) >= 0 ? 'link-only' : 'no-connection');
}
