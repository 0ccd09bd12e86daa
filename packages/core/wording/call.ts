import type { Call } from '../status/call.ts';
import { formatDelay } from '../status/delay.ts';
import type { Disruption } from '../status/disruption.ts';
import type { Translate } from '../text/translate.ts';
import { berlinDate } from '../time/berlin.ts';
import { formatDate, formatTime } from '../time/format.ts';

type Timed = Pick<Call, 'expected' | 'basis'>;

/** "17:22", or "~17:22" for an estimate. */
export function callTime({ expected, basis }: Timed): string {
  return (basis === 'carried' ? '~' : '') + formatTime(expected);
}

/** "Fri 15 Mar", or null if the call is on that date. */
export function callDay(t: Translate, { expected }: Timed, date: string): string | null {
  return expected === null || berlinDate(expected) === date ? null : formatDate(t, berlinDate(expected), date);
}

/** "06:10", or "06:10, Fri 15 Mar" if the call is not on that date. */
export function callMoment(t: Translate, call: Timed, date: string): string {
  return [callTime(call), callDay(t, call, date)].filter(Boolean).join(', ');
}

/** For a badge: "+12", "−3" or "On time". Null where nothing is known, or nothing good may be said. */
export function delayBadge(t: Translate, { delayMin, level }: Call): string | null {
  if (delayMin === null || (delayMin === 0 && level !== 'onTime')) return null;
  return delayMin === 0 ? t('trip.delay.onTime') : formatDelay(delayMin);
}

/** In a sentence: "12 min late", "3 min early" or "on time". */
export function delayPhrase(t: Translate, delayMin: number): string {
  if (delayMin === 0) return t('trip.delay.spokenOnTime');
  return t(delayMin > 0 ? 'trip.delay.lateShort' : 'trip.delay.earlyShort', { minutes: Math.abs(delayMin) });
}

/** The same in full words, for a screen reader. */
export function spokenDelay(t: Translate, delayMin: number): string {
  if (delayMin === 0) return t('trip.delay.spokenOnTime');
  return t(delayMin > 0 ? 'trip.delay.late' : 'trip.delay.early', { count: Math.abs(delayMin) });
}

/** "Pl. 7", "Pl. 7, was 5" or "Pl. unknown" */
export function platformText(t: Translate, { platform, formerPlatform: former }: Call): string {
  if (former !== null) return t('trip.platform.changed', { platform: platform ?? '?', former });
  return platform === null ? t('trip.platform.unknown') : t('trip.platform.known', { platform });
}

/** An arrival or a departure in full words, for a screen reader. */
export function spokenCall(t: Translate, direction: 'arrival' | 'departure', call: Call): string {
  const { station, expected, delayMin, platform, formerPlatform } = call;
  const place = t(`trip.call.${direction}`, { station });
  const parts = [
    expected === null ? place : t('trip.call.at', { call: place, time: formatTime(expected) }),
    call.basis === 'carried' && t('trip.call.estimated'),
    call.cancelled && t('trip.call.cancelled'),
    delayMin !== null && delayBadge(t, call) && spokenDelay(t, delayMin),
    platform && t('trip.platform.spoken', { platform }),
    formerPlatform && t('trip.platform.spokenFormer', { platform: formerPlatform }),
  ];
  return parts.filter(Boolean).join(', ');
}

function describeDisruption(t: Translate, disruption: Disruption): string {
  if (disruption.kind === 'runCancelled') return t('trip.disruption.runCancelled');
  if (disruption.kind === 'skips') return t('trip.disruption.skips', { stations: disruption.stations.join(', ') });
  return t(`trip.disruption.${disruption.kind}`, { station: disruption.station });
}

/** "Ends at Erfurt Hbf. Does not stop at Fulda", or "" if there are none. */
export function disruptionText(t: Translate, disruptions: readonly Disruption[]): string {
  return disruptions.map(disruption => describeDisruption(t, disruption)).join('. ');
}
