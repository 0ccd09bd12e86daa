import type { Ride } from '../journey/leg.ts';
import type { ServerInfo } from './api.ts';
import type { Punctuality } from './punctuality.ts';
import type { LiveReply, Run, Shape } from './run.ts';
import type { TrainType } from './train.ts';

/** No answer came from our server. Only this is "Offline". */
export class UnreachableError extends Error {}

/** The server is there, but has no data to give: it is overloaded, or its source is down or still loading. */
export class NoDataError extends Error {}

/** The server's timetable does not cover the date that was looked up. A later one may. */
export class OutsideTimetableError extends Error {}

/**
 * The app's only way to train data. Null or an empty list is "not found". A rejection is one of the errors above, or
 * else a fault. No call names the traveller's stations.
 */
export interface TrainDataApi {
  /** Every run of that train that calls somewhere on that Berlin date. */
  lookupRun(type: TrainType, number: string, date: string): Promise<Run[]>;
  getLive(runId: string): Promise<LiveReply | null>;
  getShape(runId: string): Promise<Shape | null>;
  /** The history of a train such as "ICE-598". A train that is not in the data has no months. */
  getPunctuality(trainKey: string): Promise<Punctuality | null>;
  getServerInfo(): Promise<ServerInfo | null>;
  /** The stand-in's runs that are now under way; none on a server with real data. */
  getDemoRuns(): Promise<Run[]>;
  /** Two of the stand-in's rides, with a change between them; none on a server with real data. */
  getDemoChange(): Promise<Ride[]>;
}
