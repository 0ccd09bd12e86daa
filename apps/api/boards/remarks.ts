import type { Catalogue } from '@tjt/core/text/catalogue';
import type { CodedMessage } from './records.ts';

export type Remark = keyof Catalogue['remarks'];

/** DB's codes for causes of delay. */
const CAUSES: Partial<Record<number, Remark>> = {
  2: 'police',
  3: 'fireBrigade',
  4: 'staffShortage',
  5: 'passengerCare',
  6: 'emergencyBrake',
  7: 'peopleOnTrack',
  8: 'emergencyDoctor',
  9: 'strike',
  10: 'animalsOnTrack',
  11: 'storm',
  12: 'lateFerry',
  13: 'borderCheck',
  14: 'stationFault',
  15: 'vandalism',
  16: 'bombDisposal',
  17: 'bridgeDamage',
  18: 'fallenTree',
  19: 'crossingAccident',
  20: 'animalsOnTrack',
  21: 'connectingPassengers',
  22: 'weather',
  24: 'delayAbroad',
  25: 'addingCoaches',
  26: 'removingCoaches',
  28: 'objectsOnTrack',
  29: 'replacementBuses',
  30: 'staffShortage',
  31: 'buildingWorks',
  32: 'longStop',
  33: 'overheadLine',
  34: 'signalFault',
  35: 'lineClosed',
  36: 'trainFault',
  37: 'vehicleFailure',
  38: 'trackFault',
  39: 'congestion',
  40: 'signalBox',
  41: 'crossingFault',
  42: 'speedLimit',
  43: 'trainAhead',
  44: 'oncomingTrain',
  45: 'otherTrainFirst',
  46: 'otherTrainFirst',
  47: 'readyLate',
  48: 'earlierJourney',
  49: 'staffShortage',
  50: 'staffShortage',
  51: 'lateStaff',
  52: 'strike',
  53: 'storm',
  54: 'fewTracks',
  55: 'otherTrainFault',
  57: 'extraStop',
  58: 'diversion',
  59: 'snow',
  60: 'weather',
  61: 'doorFault',
  62: 'trainFaultMended',
  63: 'trainCheck',
  64: 'pointsFault',
  65: 'landslide',
  66: 'flood',
  67: 'authorities',
  68: 'slowBoarding',
  69: 'slowRunning',
  99: 'operations',
};

/** DB's codes for defects, as far as they matter to a traveller. */
const DEFECTS: Partial<Record<number, Remark>> = {
  70: 'noWifi',
  71: 'patchyWifi',
  77: 'noFirstClass',
  78: 'replacementBuses',
  79: 'noMultiPurposeArea',
  80: 'coachOrder',
  81: 'otherVehicle',
  82: 'coachesMissing',
  83: 'boardingAid',
  85: 'coachMissing',
  86: 'noReservations',
  87: 'someReservations',
  90: 'noCatering',
  91: 'noBicycles',
  92: 'fewBicycles',
  93: 'noAccessibleFacility',
  94: 'limitedCatering',
  95: 'noAccessibleToilet',
  96: 'overcrowded',
  97: 'overcrowded',
};

/** The earlier messages that a code withdraws. */
const REVOKES: Partial<Record<number, number[]>> = {
  0: Object.keys(CAUSES).map(Number),
  62: [36],
  84: [80],
  88: [70, 71, 77, 78, 79, 82, 83, 85, 90, 91, 92, 93, 94, 95, 96, 97],
  89: [86, 87],
};

/** A late train gathers causes all day, and the older ones no longer say what holds it up. */
const MOST_CAUSES = 3;

/** The newest causes of delay, then the defects that have not been withdrawn, each once. */
export function currentRemarks(messages: readonly CodedMessage[]): Remark[] {
  let codes: number[] = [];
  for (const { code } of messages.toSorted((a, b) => a.sentAt - b.sentAt)) {
    codes = [code, ...codes.filter(earlier => !REVOKES[code]?.includes(earlier))];
  }
  const causes = [...new Set(codes.flatMap(code => CAUSES[code] ?? []))].slice(0, MOST_CAUSES);
  return [...new Set([...causes, ...codes.flatMap(code => DEFECTS[code] ?? [])])];
}
