import type { Change } from '../changes/change.ts';
import { trainName } from '../model/train.ts';
import type { Call } from '../status/call.ts';
import { remember } from '../status/remember.ts';
import type { ExpectedStop } from '../status/timeline.ts';
import type { TripState } from '../status/trip-state.ts';
import type { Translate } from '../text/translate.ts';
import { callTime, delayBadge, platformText } from '../wording/call.ts';
import { changeTitle } from '../wording/change.ts';
import type { Caption } from './label-text.ts';
import { outlineOf } from './outline.ts';
import type { StopState, StopStates } from './place.ts';

/** Where a station occurs more than once, the map speaks of the stopover that matters most. */
const WEIGHT = { offLeg: 0, otherLeg: 1, onLeg: 2, next: 3, legEnd: 4, change: 5 };

type Direction = 'arrival' | 'departure';

interface Entry {
  id: string;
  weight: number;
  state: StopState;
}

/** What the map says at each stop of a chain. All times are those of the trips' states. */
export function stopStates(t: Translate, chain: readonly TripState[], currentId: string | undefined): StopStates {
  const entries = chain.flatMap((trip, index) =>
    entriesOf(t, trip, trip.journey.trip.id === currentId, chain.at(index + 1))
  );
  const chosen = new Map<string, Entry>();
  for (const entry of entries) {
    const rival = chosen.get(entry.id);
    const isLaterCall = rival?.weight === entry.weight && rival.state.isPassed;
    if (!rival || entry.weight > rival.weight || isLaterCall) chosen.set(entry.id, entry);
  }
  return Object.fromEntries([...chosen].map(([id, { state }]) => [id, state]));
}

function hasLeft({ isRideable, phase }: TripState): boolean {
  return isRideable && phase !== 'upcoming';
}

function entriesOf(t: Translate, trip: TripState, isCurrent: boolean, onward: TripState | undefined): Entry[] {
  const { stops = [], leg = null } = outlineOf(trip) ?? {};
  const { nextStop, reached, departure, arrival, changeAfter } = trip;

  return stops.flatMap(({ eva: id }, index): Entry | [] => {
    const isOnLeg = leg !== null && index >= leg.from && index <= leg.to;
    if (!isOnLeg && !isCurrent) return [];
    const isNext = isCurrent && isOnLeg && index === nextStop?.index;
    const state = { isPassed: false, isNext, change: null };

    if (index === leg?.to) {
      if (onward && changeAfter) {
        return { id, weight: WEIGHT.change, state: { ...state, ...changeState(t, changeAfter, hasLeft(onward)) } };
      }
      const words = { captions: timeCaption(t, arrival), details: detailsOf(t, { arrival }) };
      return { id, weight: WEIGHT.legEnd, state: { ...state, ...words } };
    }
    if (index === leg?.from) {
      const words = { captions: timeCaption(t, departure), details: detailsOf(t, { departure }) };
      return { id, weight: WEIGHT.legEnd, state: { ...state, ...words, isPassed: hasLeft(trip) } };
    }

    const legWeight = isCurrent ? WEIGHT.onLeg : WEIGHT.otherLeg;
    return {
      id,
      weight: isNext ? WEIGHT.next : isOnLeg ? legWeight : WEIGHT.offLeg,
      state: {
        ...state,
        isPassed: index <= reached && index !== nextStop?.index,
        captions: isNext ? timeCaption(t, nextStop.call) : [],
        details: stopDetailsIn(t)(trip.stops[index]),
      },
    };
  });
}

/** Once the traveller has gone on, the place of a change is only where they boarded. */
function changeState(t: Translate, change: Change, isPassed: boolean): Omit<StopState, 'isNext'> {
  const { incoming, onward, arrival, departure, state, level } = change;
  const withPlatform = (direction: Direction, call: Call, train: string): Caption[] => [
    { text: `${train} · ${callText(t, direction, call)}`, level: call.level },
    ...platformCaption(t, call),
  ];
  const calls = [
    ...withPlatform('arrival', arrival, trainName(incoming.trip)),
    ...withPlatform('departure', departure, trainName(onward.trip)),
  ];
  if (isPassed) {
    return {
      isPassed,
      change: { state: 'made', level: 'unknown' },
      captions: timeCaption(t, departure),
      details: calls,
    };
  }

  const title = { text: changeTitle(t, change), level };
  const text = t('map.changeTimes', { arrival: callTime(arrival), departure: callTime(departure) });
  const times: Caption = { text, level: 'unknown' };
  const captions = arrival.cancelled || departure.cancelled ? [title] : [title, times];
  return { isPassed, change: { state, level }, captions, details: [title, ...calls] };
}

function timeCaption(t: Translate, call: Call): Caption[] {
  if (call.cancelled) return [{ text: t('trip.status.cancelled'), level: call.level }];
  if (call.expected === null) return [];
  // The figure says what the colour says.
  const isLate = call.level === 'late' || call.level === 'veryLate';
  return [{ text: isLate ? `${callTime(call)} ${delayBadge(t, call)}` : callTime(call), level: call.level }];
}

function callText(t: Translate, direction: Direction, call: Call): string {
  const time = t(`map.${direction}`, { time: callTime(call) });
  const news = call.cancelled ? t('trip.status.cancelled') : delayBadge(t, call);
  return news ? `${time} · ${news}` : time;
}

function platformCaption(t: Translate, call: Call): Caption[] {
  if (call.cancelled || (call.platform === null && call.formerPlatform === null)) return [];
  return [{ text: platformText(t, call), level: call.formerPlatform === null ? 'unknown' : 'late' }];
}

/** Wording every stop of a run takes a while, and most readings change none. */
const stopDetailsIn = remember((t: Translate) => remember((stop: ExpectedStop) => detailsOf(t, stop)));

function detailsOf(t: Translate, calls: Partial<Record<Direction, Call>>): Caption[] {
  const timed = (['arrival', 'departure'] as const).flatMap(direction => {
    const call = calls[direction];
    return call && call.expected !== null ? { direction, call } : [];
  });
  const last = timed.at(-1)?.call;
  if (!last) return [];
  const times = timed.map(({ direction, call }) => ({ text: callText(t, direction, call), level: call.level }));
  const platform = platformCaption(t, last);
  if (platform.length > 0 || last.cancelled) return [...times, ...platform];
  return [...times, { text: platformText(t, last), level: 'unknown' }];
}
