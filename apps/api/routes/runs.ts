import { gunzipSync } from 'node:zlib';
import { errorReplySchema, runParamsSchema, runQuerySchema, runsReplySchema } from '@tjt/core/model/api';
import { conditionalLiveReplySchema, shapeSchema, STOPOVERS_TAG } from '@tjt/core/model/run';
import type { Clock } from '@tjt/core/time/clock';
import { toIso } from '@tjt/core/time/instant';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { PackedShape } from '../service/shape-cache.ts';
import type { TrainService } from '../service/train-service.ts';
import { requestedLanguage } from './language.ts';
import { jsonWithStopovers, packStopovers } from './stopovers-json.ts';

const errors = { 400: errorReplySchema, 404: errorReplySchema, 503: errorReplySchema };
const NO_SUCH_RUN = { error: 'There is no run with this id; look the train up again' };

function sendJson(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

async function sendShape({ headers }: FastifyRequest, reply: FastifyReply, shape: PackedShape): Promise<FastifyReply> {
  const { etag } = shape;
  reply.headers({ etag, vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();

  const gzip = await shape.gzip;
  reply.type('application/json; charset=utf-8');
  const acceptsGzip = /\bgzip\b(?!\s*;\s*q=0(?!\.\d*[1-9]))/i.test(headers['accept-encoding'] ?? '');
  return acceptsGzip ? reply.header('content-encoding', 'gzip').send(gzip) : reply.send(gunzipSync(gzip));
}

export const runRoutes: FastifyPluginAsyncZod<{ service: TrainService; clock: Clock }> = async (
  app,
  { service, clock }
) => {
  // A cache on a phone would keep a record of trains that outlives their trips.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', vary: 'accept-language' });
    done();
  });

  app.get(
    '/runs',
    {
      schema: {
        summary: 'The runs of a train on a date',
        querystring: runQuerySchema,
        response: { 200: runsReplySchema, ...errors },
      },
    },
    async (request, reply) => {
      const { type, number, date } = request.query;
      const runs = service.lookup({ trainType: type, trainNumber: number }, date, requestedLanguage(request));
      if (runs.length === 0) return reply.code(404).send({ error: 'This train does not run on that date' });
      return sendJson(reply, `{"demo":${runs[0].demo},"runs":[${runs.map(jsonWithStopovers).join()}]}`);
    }
  );

  app.get(
    '/runs/:id/live',
    {
      schema: {
        summary: 'The stops of a run, with live data',
        params: runParamsSchema,
        response: { 200: conditionalLiveReplySchema, ...errors },
      },
    },
    async (request, reply) => {
      const reading = service.reading(request.params.id, requestedLanguage(request));
      if (!reading) return reply.code(404).send(NO_SUCH_RUN);
      const { tag } = packStopovers(reading.stopovers);
      const answer = { ...reading, now: toIso(clock()) };
      reply.header(STOPOVERS_TAG, tag);
      if (request.headers[STOPOVERS_TAG] === tag) return reply.send({ ...answer, stopovers: undefined });
      return sendJson(reply, jsonWithStopovers(answer));
    }
  );

  app.get(
    '/runs/:id/shape',
    {
      schema: {
        summary: 'The track that a run follows',
        params: runParamsSchema,
        response: { 200: shapeSchema, ...errors },
      },
    },
    async (request, reply) => {
      const shape = service.shape(request.params.id);
      return shape ? sendShape(request, reply, shape) : reply.code(404).send(NO_SUCH_RUN);
    }
  );
};
