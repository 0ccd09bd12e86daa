import { trainKey } from '../../model/train.ts';
import { parseTypedTime } from '../../time/parse.ts';
import { failure, type ImportFailure } from '../failure.ts';
import { foundIn, NO_STOP, type PrintedLeg } from '../itinerary.ts';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { printedTrain } from '../product.ts';
import { oneLine } from '../text.ts';
import { datesFrom, datesIn } from './dates.ts';

const END = /,\s?(abfahrt|departure|ankunft|arrival)\s(\d\d?[:.]\d\d)\b/gi;
const STATION_LEAD = /(?:^|\s)(?:von|from|nach|to)\s/gi;
const PRODUCT = /^[^]{0,60}?\s(?:mit|with)\s((?:[a-z]{2,3}\n(?=\d))?[^\n]{1,40})/i;

interface End {
  isDeparture: boolean;
  station: string;
  time: string | null;
  product: string;
  before: string;
}

/** The legs of summaries shared from bahn.de. Only a direct train makes one: the changes are not in the text. */
export function summaryLegs(text: string): PrintedLeg[] | ImportFailure {
  const ends = endsIn(text);
  const legs: PrintedLeg[] = [];
  for (const [index, start] of ends.entries()) {
    if (!start.isDeparture) continue;
    const dateOf = datesFrom(datesIn(start.before).pop()?.date ?? null);
    const from = { station: start.station, date: dateOf(start.time), time: start.time };
    const firstTrain = { product: start.product, from, to: NO_STOP };

    const end = ends[index + 1];
    if (!end || end.isDeparture || !end.product) return failure('incomplete', foundIn(firstTrain));
    if (identity(start.product) !== identity(end.product)) return failure('changes-omitted', foundIn(firstTrain));
    legs.push({ ...firstTrain, to: { station: end.station, date: dateOf(end.time), time: end.time } });
  }
  return legs;
}

/** A product ends with its number, and what follows on the line may be chat. */
function identity(product: string): string {
  const train = printedTrain(product);
  return train ? trainKey(train) : (/^\D*\d+/.exec(product)?.[0] ?? product).toUpperCase();
}

function endsIn(text: string): End[] {
  const matches = [...text.matchAll(END)];
  return matches.flatMap((match, index) => {
    const before = text.slice(matches[index - 1]?.index ?? 0, match.index);
    const after = text.slice(match.index + match[0].length, matches[index + 1]?.index);
    const near = before.slice(-2 * MAX_NAME_LENGTH);
    const leads = [...near.matchAll(STATION_LEAD)];
    // A name can hold such a word itself ("Freiherr von Stein Straße"), so one that opens a line comes first.
    const lead = leads.filter(([words]) => words.startsWith('\n')).pop() ?? leads.pop();
    if (!lead) return [];
    const [product] = (PRODUCT.exec(after)?.[1] ?? '').split(STATION_LEAD, 1);
    return {
      isDeparture: /abfahrt|departure/i.test(match[1]),
      station: oneLine(near.slice(lead.index + lead[0].length)),
      time: parseTypedTime(match[2]),
      product: oneLine(product),
      before,
    };
  });
}
