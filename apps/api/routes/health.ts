import { serverInfoSchema } from '@tjt/core/model/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { HistoryService } from '../punctuality/history-service.ts';
import type { TrainService } from '../service/train-service.ts';

interface HealthOptions {
  service: TrainService;
  history: HistoryService;
}

const schema = { summary: "The server's clock and the credits of its data", response: { 200: serverInfoSchema } };

export const healthRoute: FastifyPluginAsyncZod<HealthOptions> = async (app, { service, history }) => {
  app.get('/health', { schema }, async (_request, reply) => {
    const info = service.info();
    return reply
      .header('cache-control', 'no-store')
      .send({ ...info, notices: [...info.notices, ...history.notices()] });
  });
};
