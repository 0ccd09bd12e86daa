import { berlinTime } from '../time/berlin.ts';
import { isFailure, type ImportResult } from './itinerary.ts';

export interface ReportedLeg {
  trainType: string;
  trainNumber: string;
  date: string;
  departure: string | null;
  origin: string;
  destination: string;
}

export type Report = { legs: ReportedLeg[] } | { error: 'unreadable' | 'unsupported-type' };

/** A result as the `parse` command prints it. */
export function printedReport(result: ImportResult): Report {
  if (isFailure(result)) return { error: result.cause === 'regional-only' ? 'unsupported-type' : 'unreadable' };
  return {
    legs: result.plans.map(plan => ({
      trainType: plan.trainType,
      trainNumber: plan.trainNumber,
      date: plan.boardingDate,
      departure: plan.plannedDeparture && berlinTime(Date.parse(plan.plannedDeparture)),
      origin: plan.originName,
      destination: plan.destName,
    })),
  };
}
