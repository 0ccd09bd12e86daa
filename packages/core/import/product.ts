import { parseTrainNumber, parseTrainType, type Train } from '../model/train.ts';

/** "ICE 1621", or a line with the train's number in brackets: "FLX 10 (1236)". */
const TYPE_AND_NUMBER = /^([a-z]{2,3}) ?(?:sprinter )?(\d{1,5})\b(?: ?\((\d{1,5})\))?/i;

/** The supported train that a printed product names. One train can run under two names: "RE 87, IC 2385". */
export function trainOf(product: string): Train | null {
  for (const name of product.split(/[,/]/)) {
    const [, type = '', first = '', bracketed] = TYPE_AND_NUMBER.exec(name.trim()) ?? [];
    const trainType = parseTrainType(type);
    const trainNumber = parseTrainNumber(bracketed ?? first);
    if (trainType && trainNumber) return { trainType, trainNumber };
  }
  return null;
}

/** True also where the number is missing. An "IC Bus" is no train. */
export function isLongDistance(product: string): boolean {
  if (/^ic bus\b/i.test(product)) return false;
  return trainOf(product) !== null || parseTrainType(product.split(' ', 1)[0]) !== null;
}

export function isWalk(product: string): boolean {
  return /^(fu(ß|ss)weg|übergang|transfer|walk)/i.test(product);
}
