import { trainKeySchema } from '../model/punctuality.ts';
import type { Segment, Stopover } from '../model/run.ts';
import type { TrainDataApi } from '../model/train-data-api.ts';
import { routeStops } from '../status/stopovers.ts';
import type { Clock } from '../time/clock.ts';
import { toIso } from '../time/instant.ts';
import { DEMO_HISTORY_NOTICE, demoHistory } from '../demo/history.ts';
import { demoReading } from '../demo/live.ts';
import { DEMO_NOTICE, demoRunById, demoRunsOn } from '../demo/timetable.ts';
import { demoRunsUnderWay } from '../demo/under-way.ts';
import { demoJourneyWithChange } from '../demo/with-change.ts';

function straightSegments(stops: Stopover[]): Segment[] {
  return stops.slice(1).map((to, index) => {
    const from = stops[index];
    return {
      fromEva: from.eva,
      toEva: to.eva,
      points: [
        [from.lat, from.lon],
        [to.lat, to.lon],
      ],
      straight: true,
    };
  });
}

/** The server's stand-in without a server, for tests. It has no track, so its shapes are straight. */
export function createDemoApi(clock: Clock): TrainDataApi {
  const getLive: TrainDataApi['getLive'] = async runId => {
    const run = demoRunById(runId);
    return run && { ...demoReading(run, clock()), now: toIso(clock()) };
  };
  return {
    getLive,
    async lookupRun(trainType, trainNumber, date) {
      const runs = demoRunsOn({ trainType, trainNumber }, date);
      return runs.map(run => ({ ...run, stopovers: demoReading(run, clock()).stopovers }));
    },
    async getShape(runId) {
      const reading = await getLive(runId);
      return reading && { demo: true, segments: straightSegments(routeStops(reading.stopovers)) };
    },
    async getPunctuality(trainKey) {
      const train = trainKeySchema.safeParse(trainKey).data;
      return train ? demoHistory(train, clock()) : null;
    },
    async getServerInfo() {
      return {
        status: 'ok',
        now: toIso(clock()),
        demo: true,
        hasLiveSource: true,
        notices: [DEMO_NOTICE, DEMO_HISTORY_NOTICE],
      };
    },
    getDemoChange: async () => demoJourneyWithChange(clock()),
    async getDemoRuns() {
      return demoRunsUnderWay(clock());
    },
  };
}
