import { serverInfoSchema } from '@tjt/core/model/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { HistoryService } from '../punctuality/history-service.ts';
import type { TrainService } from '../service/train-service.ts';

interface HealthOptions {
  service: TrainService;
  history: HistoryService;
}

export const healthRoute: FastifyPluginAsyncZod<HealthOptions> = async (app, { service, history }) => {
  app.get('/health', { schema: { response: { 200: serverInfoSchema } } }, async (_request, reply) => {
    const info = service.info();
    return reply
      .header('cache-control', 'no-store')
      .send({ ...info, notices: [...info.notices, ...history.notices()] });
  });
};
