import { failure } from '../failure.ts';
import { isFailure, itineraryOf, type ImportResult } from '../itinerary.ts';
import { MAX_CHARACTERS } from '../limits.ts';
import { ARROW, BARRIER, tidy } from '../text.ts';
import { datesIn } from './dates.ts';
import { navigatorLegs } from './navigator.ts';
import { summaryLegs } from './summary.ts';

const LINK = /https?:\/\/\S+/gi;
/** What ends a name or a product, also in a text whose lines were joined. */
const SEPARATOR = /•|(?:verbindung\s+ansehen|view\s+(?:journey|connection)):?/gi;
/** Quoting in a mail, and the marks of bold, italics and the like in a chat. */
const MARKUP = /[>|*_~`]/g;
const OTHER_ARROWS = /->|[⟶➔➜➝➞➡]\ufe0f?/g;

/** The trips in a connection copied from DB Navigator or bahn.de, with any text around it. */
export function parsePaste(pasted: string): ImportResult {
  if (pasted.length > MAX_CHARACTERS) return failure('too-much-text');
  const text = tidy(
    pasted.replace(LINK, BARRIER).replace(OTHER_ARROWS, ARROW).replace(MARKUP, ' ').replace(SEPARATOR, `\n${BARRIER}\n`)
  );

  const result = readText(text);
  if (!isFailure(result)) return result;
  if (result.cause === 'no-connection' && pasted.search(LINK) >= 0) return failure('link-only');
  if (result.cause === 'no-date' && datesIn(text).some(date => date.isAmbiguous)) {
    return failure('ambiguous-date', result.found);
  }
  return result;
}

function readText(text: string): ImportResult {
  const summaries = summaryLegs(text);
  if (isFailure(summaries)) return summaries;
  const legs = [...navigatorLegs(text), ...summaries];
  return legs.length > 0 ? itineraryOf(legs) : failure('no-connection');
}
