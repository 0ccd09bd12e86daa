import type { TrainType } from '@tjt/core/model/train';
import type { Station } from '@tjt/core/stations/catalog';
import type { StopTime } from '@tjt/core/timetable/schedule';
import type { Calendar } from '../calendar.ts';

/** A stop of the feed: a station, or one of its platforms. */
export interface FeedStop {
  station: Station;
  platform: string | null;
  parentId: string | null;
  isBorderPoint: boolean;
  /** False where the station is in no list, and its `eva` is an id of our own. */
  hasEva: boolean;
}

export interface FeedStopTime extends StopTime {
  /** The feed's own stop_id and stop_sequence, by which live data names it. */
  stopId: string;
  sequence: number;
}

export interface TrainIdentity {
  /** One type, or those that the train may be where the feed gives only its class. */
  types: readonly TrainType[];
  /** Null where the feed names only a line. */
  number: string | null;
}

/** The ids by which a feed and its live data name a trip. Null is not given. */
export interface TripIds {
  tripId: string;
  routeId: string;
  agencyId: string | null;
  routeType: number | null;
  /** Shared by the trips that one vehicle works. */
  blockId: string | null;
}

export interface FeedTrip extends TrainIdentity, TripIds {
  calendar: Calendar;
  stopTimes: FeedStopTime[];
  /** The stop_ids of border points and other places where nobody gets on or off, which live data may still name. */
  passedStopIds: string[];
}

/** The long-distance trains of one GTFS feed. */
export interface Feed {
  label: string;
  credit: string;
  trips: FeedTrip[];
  /** By stop_id: the stops that the trips use, and the other platforms of their stations. */
  stops: Map<string, FeedStop>;
  /** What was left out or repaired, and how often. */
  tally: Tally;
}

export class Tally extends Map<string, number> {
  count(what: string): void {
    this.set(what, (this.get(what) ?? 0) + 1);
  }
}
