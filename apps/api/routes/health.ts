import { healthSchema } from '@tjt/core/model/health';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { HistoryService } from '../punctuality/history-service.ts';
import type { TrainService } from '../service/train-service.ts';
import type { Monitor } from '../sources/monitor.ts';
import { statusOf } from '../sources/source-health.ts';

interface HealthOptions {
  service: TrainService;
  history: HistoryService;
  monitor?: Monitor;
}

const schema = {
  summary: "The server's clock, and the state and credits of its data",
  response: { 200: healthSchema },
};

export const healthRoute: FastifyPluginAsyncZod<HealthOptions> = async (app, { service, history, monitor }) => {
  app.get('/health', { schema }, async (_request, reply) => {
    // First, so that the wait does not make `now` old.
    const runningTrains = (await monitor?.runningTrains()) ?? null;
    const sources = monitor?.sources() ?? {};
    const info = service.info();
    const notices = [...(monitor?.notices() ?? []), ...info.notices, ...history.notices()];
    return reply
      .header('cache-control', 'no-store')
      .send({ ...info, status: statusOf(sources), notices, sources, runningTrains });
  });
};
