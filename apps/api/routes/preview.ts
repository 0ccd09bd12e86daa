import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;

const NOT_BUILT = 'The API is running, but the browser preview is not built.\nRun "npm start" to build and serve it.\n';

const SECURITY_HEADERS = {
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  'cross-origin-resource-policy': 'same-origin',
};

/** Lets only our own scripts run. Connections stay open, since a build may name another API or a Sentry server. */
function contentPolicy(page: string): string {
  const inlineScripts = [...page.matchAll(/<script[^>]*>([^<][^]*?)<\/script>/g)];
  const hashes = inlineScripts.map(([, code]) => `'sha256-${hash('sha256', code.replaceAll('\r', ''), 'base64')}'`);
  return [
    "default-src 'self' data: blob:",
    ["script-src 'self' 'wasm-unsafe-eval'", ...hashes].join(' '),
    "worker-src 'self' blob:",
    "style-src 'self' 'unsafe-inline'",
    'connect-src * data: blob:',
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** The app's web build. It may appear, or be rebuilt, while the server runs. */
export const previewRoutes: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  app.addHook('onRequest', async (_request, reply) => void reply.headers(SECURITY_HEADERS));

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

  app.get('/', { schema: { hide: true } }, async (_request, reply) => {
    const page = await readFile(path.join(folder, 'index.html'), 'utf8').catch(() => null);
    if (page === null) return reply.header('cache-control', 'no-store').send(NOT_BUILT);
    const headers = { 'cache-control': 'no-cache', 'content-security-policy': contentPolicy(page) };
    return reply.type('text/html; charset=utf-8').headers(headers).send(page);
  });
  app.get('/index.html', { schema: { hide: true } }, async (_request, reply) => reply.redirect('/'));
};
