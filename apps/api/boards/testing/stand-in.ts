import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

export type Reply = string | { status: number; headers?: Record<string, string>; body?: string };

export const EMPTY_BOARD = '<timetable/>';

/** Serves `answer` on loopback, for paths such as "fchg/8000207". */
export async function serveBoards(t: TestContext, answer: (path: string) => Reply) {
  const requests: { path: string; at: number; headers: IncomingHttpHeaders }[] = [];
  const server = createServer((request, response) => {
    const path = request.url!.replace('/timetables/v1/', '');
    requests.push({ path, at: performance.now(), headers: request.headers });
    const reply = answer(path);
    const { status, headers, body } = typeof reply === 'string' ? { status: 200, headers: {}, body: reply } : reply;
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    server.close();
    server.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/timetables/v1`, requests };
}

export async function until(what: string, isDone: () => unknown, pauseMs = 20) {
  const deadline = performance.now() + 90_000;
  while (!(await isDone())) {
    if (performance.now() > deadline) throw new Error(`Gave up waiting until ${what}`);
    await sleep(pauseMs);
  }
}
