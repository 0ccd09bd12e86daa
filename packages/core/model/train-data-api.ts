import type { ServerInfo } from './api.ts';
import type { Punctuality } from './punctuality.ts';
import type { LiveReply, Run, Shape } from './run.ts';
import type { TrainType } from './train.ts';

/**
 * The app's only way to train data. Null or an empty list is "not found"; a rejection means that the server could not
 * be reached or could not answer. No call names the traveller's stations.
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
}
