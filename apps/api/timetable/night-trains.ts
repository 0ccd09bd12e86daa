// A Nightjet's seats are sold as an IC with a number of their own: NJ 471 and IC 60471 are one train.
import type { Train, TrainType } from '@tjt/core/model/train';

const SEATS_NUMBER_BASE = 60_000;
const LAST_SLEEPER_NUMBER = 999;

/** The seats of a Nightjet, or the Nightjet of those seats; null for any other train. */
export function nightTwinOf({ trainType, trainNumber }: Train): Train | null {
  const number = Number(trainNumber);
  if (trainType === 'NJ' && number <= LAST_SLEEPER_NUMBER) {
    return { trainType: 'IC', trainNumber: String(SEATS_NUMBER_BASE + number) };
  }
  if (trainType === 'IC' && number > SEATS_NUMBER_BASE && number <= SEATS_NUMBER_BASE + LAST_SLEEPER_NUMBER) {
    return { trainType: 'NJ', trainNumber: String(number - SEATS_NUMBER_BASE) };
  }
  return null;
}

/** Whether a trip of those types and that number is the train. Feeds list the seats as a sleeper too. */
export function isListedAs(train: Train, types: readonly TrainType[]): boolean {
  return types.includes(train.trainType) || (types.includes('NJ') && nightTwinOf(train)?.trainType === 'NJ');
}
