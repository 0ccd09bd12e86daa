import type { Clock } from '@tjt/core/time/clock';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Log } from './input/progress.ts';
import { followHistory } from './punctuality/history-service.ts';
import { alertRoutes } from './routes/alerts.ts';
import { demoRoutes } from './routes/demo.ts';
import { errorHandler } from './routes/errors.ts';
import { healthRoute } from './routes/health.ts';
import { describeApi } from './routes/openapi.ts';
import { shedOverload } from './routes/overload.ts';
import { previewRoutes } from './routes/preview.ts';
import { punctualityRoute } from './routes/punctuality.ts';
import { runRoutes } from './routes/runs.ts';
import { finishRequestsOnClose } from './routes/shutdown.ts';
import { explainTimetableGaps } from './routes/timetable-gaps.ts';
import type { TrainService } from './service/train-service.ts';
import type { Monitor } from './sources/monitor.ts';

export interface AppOptions {
  service: TrainService;
  /** Without one, the data counts as whole and current. */
  monitor?: Monitor;
  clock: Clock;
  dataDir: string;
  previewDir: string;
  log: Log;
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { service, monitor, clock, dataDir, previewDir, log } = options;
  const handleError = errorHandler(log);
  const app = Fastify({
    // No request log: an address or a look-up says where someone is travelling.
    logger: false,
    bodyLimit: 16_384,
    requestTimeout: 30_000,
    forceCloseConnections: true,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: 'There is nothing at this address' }));

  const history = await followHistory({ dataDir, clock, hasDemoTimetable: () => service.info().demo, log });
  app.addHook('onClose', async () => history.close());

  await describeApi(app);
  await app.register(healthRoute, { service, history, monitor });
  await app.register(
    async v1 => {
      v1.addHook('onRequest', shedOverload());
      if (monitor) {
        v1.addHook('preSerialization', explainTimetableGaps(monitor));
        v1.addHook('onError', async (_request, _reply, error) => monitor.noteError(error));
      }
      await v1.register(runRoutes, { service, clock });
      await v1.register(demoRoutes, { service, clock });
      await v1.register(alertRoutes, { service, clock, dataDir, log });
      await v1.register(punctualityRoute, { history });
    },
    { prefix: '/v1' }
  );
  await app.register(previewRoutes, { folder: previewDir });
  await app.register(finishRequestsOnClose);
  return app;
}
