import { errorReplySchema } from '@tjt/core/model/api';
import { punctualitySchema, trainKeySchema } from '@tjt/core/model/punctuality';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { HistoryService } from '../punctuality/history-service.ts';

const schema = {
  summary: 'The punctuality history of a train, such as ICE-598',
  params: z.object({ train: trainKeySchema }),
  response: { 200: punctualitySchema, 400: errorReplySchema, 503: errorReplySchema },
};

export const punctualityRoute: FastifyPluginAsyncZod<{ history: HistoryService }> = async (app, { history }) => {
  // As with runs, a cache on a phone would outlive the trip.
  app.get('/punctuality/:train', { schema }, async ({ params }, reply) =>
    reply.header('cache-control', 'no-store').send(history.of(params.train))
  );
};
