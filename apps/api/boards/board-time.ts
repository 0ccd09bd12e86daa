import { berlinDate, berlinTime, fromBerlinWallTime } from '@tjt/core/time/berlin';
import { HOUR } from '@tjt/core/time/instant';

/** The instant of "YYMMddHHmm" in Berlin; undefined if it is no such time. */
export function parseBoardTime(text: string | undefined): number | undefined {
  const parts = /^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/.exec(text ?? '');
  if (!parts) return undefined;
  const [, year, month, day, hour, minute] = parts;
  const wallTime = Date.parse(`20${year}-${month}-${day}T${hour}:${minute}Z`);
  return Number.isNaN(wallTime) ? undefined : fromBerlinWallTime(wallTime);
}

/** Boards write both passes of autumn's doubled hour alike. Takes the second where the first would be too early. */
export function notBefore(earliest: number, time: number): number {
  const isSecondPass = time < earliest && berlinTime(time + HOUR) === berlinTime(time);
  return isSecondPass ? time + HOUR : time;
}

/** Plans come by the hour. Hours are counted from the epoch. */
export function hourOf(instant: number): number {
  return Math.floor(instant / HOUR);
}

/** "250903/12" */
export function formatPlanHour(hour: number): string {
  return `${berlinDate(hour * HOUR)
    .slice(2)
    .replaceAll('-', '')}/${berlinTime(hour * HOUR).slice(0, 2)}`;
}
