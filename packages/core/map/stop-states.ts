import type { Change } from '../changes/change.ts';
import { trainName } from '../model/train.ts';
import type { Call } from '../status/call.ts';
import type { TripState } from '../status/trip-state.ts';
import type { Translate } from '../text/translate.ts';
import { callTime, delayBadge, platformText } from '../wording/call.ts';
import { changeTitle } from '../wording/change.ts';
import type { Caption } from './label-text.ts';
import { outlineOf } from './outline.ts';
import type { StopState, StopStates } from './place.ts';

/** Where a station occurs more than once, the map speaks of the stopover that matters most. */
const WEIGHT = { offLeg: 0, otherLeg: 1, onLeg: 2, next: 3, legEnd: 4, change: 5 };

interface Entry {
  id: string;
  weight: number;
  state: StopState;
}

/** What the map says at each stop of a chain. All times are those of the trips' states. */
export function stopStates(t: Translate, chain: readonly TripState[], currentId: string | undefined): StopStates {
  const chosen = new Map<string, Entry>();
  for (const [index, trip] of chain.entries()) {
    const change = index < chain.length - 1 ? trip.changeAfter : null;
    for (const entry of entriesOf(t, trip, trip.journey.trip.id === currentId, change)) {
      const rival = chosen.get(entry.id);
      const isLaterCall = rival?.weight === entry.weight && rival.state.isPassed;
      if (!rival || entry.weight > rival.weight || isLaterCall) chosen.set(entry.id, entry);
    }
  }
  return Object.fromEntries([...chosen].map(([id, { state }]) => [id, state]));
}

function entriesOf(t: Translate, trip: TripState, isCurrent: boolean, change: Change | null): Entry[] {
  const { stops = [], leg = null } = outlineOf(trip) ?? {};
  const { nextStop, reached, departure, arrival } = trip;

  return stops.flatMap(({ eva: id }, index): Entry | [] => {
    const isOnLeg = leg !== null && index >= leg.from && index <= leg.to;
    if (!isOnLeg && !isCurrent) return [];
    const isNext = isCurrent && isOnLeg && index === nextStop?.index;
    const state = { isPassed: false, isNext, change: null };

    if (index === leg?.to) {
      if (change) return { id, weight: WEIGHT.change, state: { ...state, ...changeState(t, change) } };
      const words = { captions: timeCaption(t, arrival), details: detailsOf(t, { arrival }) };
      return { id, weight: WEIGHT.legEnd, state: { ...state, ...words } };
    }
    if (index === leg?.from) {
      const words = { captions: timeCaption(t, departure), details: detailsOf(t, { departure }) };
      const isPassed = trip.isRideable && trip.phase !== 'upcoming';
      return { id, weight: WEIGHT.legEnd, state: { ...state, ...words, isPassed } };
    }

    const legWeight = isCurrent ? WEIGHT.onLeg : WEIGHT.otherLeg;
    return {
      id,
      weight: isNext ? WEIGHT.next : isOnLeg ? legWeight : WEIGHT.offLeg,
      state: {
        ...state,
        isPassed: index <= reached && index !== nextStop?.index,
        captions: isNext ? timeCaption(t, nextStop.call) : [],
        details: detailsOf(t, trip.stops[index]),
      },
    };
  });
}

function changeState(t: Translate, change: Change): Omit<StopState, 'isNext'> {
  const { incoming, onward, arrival, departure, state, level } = change;
  const title = { text: changeTitle(t, change), level };
  const times: Caption = { text: `${callTime(arrival)} – ${callTime(departure)}`, level: 'unknown' };
  const withPlatform = (direction: Direction, call: Call, train: string): Caption[] => [
    { text: `${train} ${callText(t, direction, call)}`, level: call.level },
    ...platformCaption(t, call),
  ];
  return {
    isPassed: state === 'made',
    change: { state, level },
    captions: arrival.cancelled || departure.cancelled ? [title] : [title, times],
    details: [
      title,
      ...withPlatform('arrival', arrival, trainName(incoming.trip)),
      ...withPlatform('departure', departure, trainName(onward.trip)),
    ],
  };
}

type Direction = 'arrival' | 'departure';

function timeCaption(t: Translate, call: Call): Caption[] {
  if (call.cancelled) return [{ text: t('map.cancelled'), level: call.level }];
  if (call.expected === null) return [];
  // The figure says what the colour says.
  const isLate = call.level === 'late' || call.level === 'veryLate';
  return [{ text: isLate ? `${callTime(call)} ${delayBadge(t, call)}` : callTime(call), level: call.level }];
}

function callText(t: Translate, direction: Direction, call: Call): string {
  const time = t(`map.${direction}`, { time: callTime(call) });
  const news = call.cancelled ? t('map.cancelled') : delayBadge(t, call);
  return news ? `${time} · ${news}` : time;
}

function platformCaption(t: Translate, call: Call): Caption[] {
  if (call.cancelled || (call.platform === null && call.formerPlatform === null)) return [];
  return [{ text: platformText(t, call), level: call.formerPlatform === null ? 'unknown' : 'late' }];
}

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
