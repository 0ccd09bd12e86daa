import { ridesReplySchema, runsReplySchema, serverInfoSchema } from '@tjt/core/model/api';
import { punctualitySchema } from '@tjt/core/model/punctuality';
import {
  conditionalLiveReplySchema,
  shapeSchema,
  STOPOVERS_TAG,
  type LiveReply,
  type Run,
  type Stopover,
} from '@tjt/core/model/run';
import type { TrainDataApi } from '@tjt/core/model/train-data-api';
import { readFound, request, requestJson } from './http';

export function createHttpTrainData(serverUrl: string): TrainDataApi {
  const base = serverUrl.replace(/\/+$/, '');
  const runUrl = (id: string, part: string): string => `${base}/v1/runs/${encodeURIComponent(id)}/${part}`;
  const runsAt = async (path: string): Promise<Run[]> => (await requestJson(base + path, runsReplySchema))?.runs ?? [];
  const getLive = createLiveRequester();

  return {
    lookupRun: (type, number, date) => runsAt(`/v1/runs?${new URLSearchParams({ type, number, date })}`),
    getLive: id => getLive(runUrl(id, 'live')),
    getShape: id => requestJson(runUrl(id, 'shape'), shapeSchema),
    getPunctuality: key => requestJson(`${base}/v1/punctuality/${encodeURIComponent(key)}`, punctualitySchema),
    getServerInfo: () => requestJson(`${base}/health`, serverInfoSchema),
    getDemoRuns: () => runsAt('/v1/demo/runs'),
    getDemoChange: async () => (await requestJson(`${base}/v1/demo/change`, ridesReplySchema))?.rides ?? [],
  };
}

/** Most readings repeat the stops of the one before. Those are kept in memory, and the server leaves them out. */
function createLiveRequester(): (url: string) => Promise<LiveReply | null> {
  const lastStops = new Map<string, { tag: string; stopovers: Stopover[] }>();

  return url => {
    const last = lastStops.get(url);
    return request(url, { headers: last && { [STOPOVERS_TAG]: last.tag } }, async response => {
      const reply = await readFound(response, conditionalLiveReplySchema);
      if (!reply) return null;
      const stopovers = reply.stopovers ?? last?.stopovers;
      if (!stopovers) throw new Error('The reading has no stops');
      const tag = response.headers.get(STOPOVERS_TAG);
      if (tag) lastStops.set(url, { tag, stopovers });
      return { ...reply, stopovers };
    });
  };
}
