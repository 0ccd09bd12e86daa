export const TRAIN_TYPES = ['ICE', 'IC', 'EC', 'ECE', 'FLX', 'NJ', 'RJ'] as const;
export type TrainType = (typeof TRAIN_TYPES)[number];

/** No run lasts longer, from its service date's start to its last stop. */
export const LONGEST_RUN_DAYS = 3;

export interface Train {
  trainType: TrainType;
  trainNumber: string;
}

export const UNSUPPORTED_TYPE_MESSAGE = 'Only long-distance trains are supported';

/** The supported type that a typed or printed one stands for, or null. */
export function parseTrainType(text: string): TrainType | null {
  const type = text.trim().toUpperCase();
  return type === 'RJX' ? 'RJ' : (TRAIN_TYPES.find(supported => supported === type) ?? null);
}

/** One to five digits without their padding, or null. No train has the number 0. */
export function parseTrainNumber(text: string): string | null {
  const digits = text.trim();
  return /^\d{1,5}$/.test(digits) && Number(digits) > 0 ? String(Number(digits)) : null;
}

/** "ICE 598" */
export function trainName({ trainType, trainNumber }: Train): string {
  return `${trainType} ${trainNumber}`;
}

/** "ICE-598", the name of a train in addresses and tables. */
export function trainKey({ trainType, trainNumber }: Train): string {
  return `${trainType}-${trainNumber}`;
}
