import { serverInfoSchema } from '@tjt/core/model/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { TrainService } from '../service/train-service.ts';

export const healthRoute: FastifyPluginAsyncZod<{ service: TrainService }> = async (app, { service }) => {
  app.get('/health', { schema: { response: { 200: serverInfoSchema } } }, async (_request, reply) =>
    reply.header('cache-control', 'no-store').send(service.info())
  );
};
