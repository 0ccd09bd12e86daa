import { parseTrainNumber, parseTrainType, type Train } from '../model/train.ts';

const TYPE_AND_NUMBER = /^([a-z]{2,3}) ?(?:sprinter )?(\d{1,5})\b(?: ?\((\d{1,5})\))?/i;
/** Between two names of one train: "RE 87, IC 2385", or "RE 56 (52436)" above "IC 2436". */
const NAME_BREAK = /[,/]|(?<=\))|(?<=\d[a-z]?) (?=[a-z])/i;

/** A bus is no train, even where it bears the number of the one that it replaces. */
export function isBus(product: string): boolean {
  return /^(ic )?(bus|sev)\b/i.test(product);
}

/** The supported train that a printed product names. */
export function printedTrain(product: string): Train | null {
  if (isBus(product)) return null;
  for (const name of product.split(NAME_BREAK)) {
    const [, type = '', number = '', bracketed] = TYPE_AND_NUMBER.exec(name.trim()) ?? [];
    const trainType = parseTrainType(type);
    // "ICE 585 (1185)" is ICE 585. Only FlixTrain names its lines as if they were trains: "FLX 10 (1236)".
    const isLine = trainType === 'FLX' && number.length <= 2;
    const trainNumber = parseTrainNumber(isLine && bracketed ? bracketed : number);
    if (trainType && trainNumber) return { trainType, trainNumber };
  }
  return null;
}

/** True also where the number is missing. */
export function isLongDistance(product: string): boolean {
  if (isBus(product)) return false;
  return product.split(NAME_BREAK).some(name => parseTrainType(name.trim().split(/[ \d]/, 1)[0]) !== null);
}

export function isWalk(product: string): boolean {
  return /^(fu(ß|ss)weg|übergang|transfer|walk)/i.test(product);
}
