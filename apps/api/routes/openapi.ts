import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };

/** For the schema of a route that needs the id from a registration. */
export const BEARER_ID = [{ anonId: [] }];

/** Serves /openapi.json, made from the schemas of the routes that are added after this. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Train Journey Tracker', description: manifest.description, version: manifest.version },
      components: {
        securitySchemes: {
          anonId: { type: 'http', scheme: 'bearer', description: 'The id from POST /v1/alerts/registrations' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
