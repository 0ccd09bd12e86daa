import { ridesReplySchema, runsReplySchema, serverInfoSchema } from '@tjt/core/model/api';
import { punctualitySchema } from '@tjt/core/model/punctuality';
import { liveReplySchema, shapeSchema, type Run } from '@tjt/core/model/run';
import type { TrainDataApi } from '@tjt/core/model/train-data-api';
import { requestJson } from './http';

export function createHttpTrainData(serverUrl: string): TrainDataApi {
  const base = serverUrl.replace(/\/+$/, '');
  const runUrl = (id: string, part: string): string => `${base}/v1/runs/${encodeURIComponent(id)}/${part}`;
  const runsAt = async (path: string): Promise<Run[]> => (await requestJson(base + path, runsReplySchema))?.runs ?? [];

  return {
    lookupRun: (type, number, date) => runsAt(`/v1/runs?${new URLSearchParams({ type, number, date })}`),
    getLive: id => requestJson(runUrl(id, 'live'), liveReplySchema),
    getShape: id => requestJson(runUrl(id, 'shape'), shapeSchema),
    getPunctuality: key => requestJson(`${base}/v1/punctuality/${encodeURIComponent(key)}`, punctualitySchema),
    getServerInfo: () => requestJson(`${base}/health`, serverInfoSchema),
    getDemoRuns: () => runsAt('/v1/demo/runs'),
    getDemoChange: async () => (await requestJson(`${base}/v1/demo/change`, ridesReplySchema))?.rides ?? [],
  };
}
