import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyPluginAsync } from 'fastify';

const GRACE_MS = 5000;

/** Lets the requests under way finish before connections are cut. Register it after whatever releases long polls. */
export const finishRequestsOnClose: FastifyPluginAsync = async app => {
  let underWay = 0;
  app.server.on('request', (_request, response) => {
    underWay++;
    response.once('close', () => underWay--);
  });
  app.addHook('preClose', async () => {
    const deadline = performance.now() + GRACE_MS;
    while (underWay > 0 && performance.now() < deadline) await sleep(10);
  });
};
