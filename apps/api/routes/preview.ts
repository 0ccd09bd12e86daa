import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;

const NOT_BUILT = 'The API is running, but the browser preview is not built.\nRun "npm start" to build and serve it.\n';

/** The app's web build. It may appear, or be rebuilt, while the server runs. */
export const previewRoutes: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  await app.register(fastifyStatic, {
    root: path.resolve(folder),
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(reply, file) {
      const isHashed = HASHED_NAME.test(path.basename(file));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.get('/', async (_request, reply) =>
    existsSync(path.join(folder, 'index.html'))
      ? reply.sendFile('index.html')
      : reply.header('cache-control', 'no-store').send(NOT_BUILT)
  );
};
