import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test, type TestContext } from 'node:test';
import { mirrorOn } from '../alerts/testing/crowd.ts';
import { scratchDir, type ServerOptions, spawnTjt, startServer } from '../testing/cli.ts';
import { flood } from '../testing/load.ts';

const LOOK_UP = '/v1/runs?type=ICE&number=105&date=2030-03-14';

async function serve(t: TestContext, options: ServerOptions = {}) {
  const server = await startServer({ now: '2030-03-14T15:00:00+01:00', ...options });
  t.after(server.stop);
  const { anonId } = await (await fetch(`${server.url}/v1/alerts/registrations`, { method: 'POST' })).json();
  const headers = {
    authorization: `Bearer ${anonId}`,
    'content-type': 'application/json',
    'x-forwarded-for': '203.0.113.7',
  };
  const call = (path: string, method = 'GET', body?: string) => fetch(server.url + path, { method, body, headers });
  const port = Number(new URL(server.url).port);

  /** Resolves once the server has read the head of the request and waits for its body. */
  async function begin(requestLine: string, bodyLength: number) {
    const socket = connect(port, '127.0.0.1');
    const head = { ...headers, host: 'localhost', expect: '100-continue', 'content-length': bodyLength };
    const lines = Object.entries(head).map(([name, value]) => `${name}: ${value}\r\n`);
    socket.write(`${requestLine} HTTP/1.1\r\n${lines.join('')}\r\n`);
    await once(socket, 'readable');
    return socket;
  }
  return { ...server, port, call, begin };
}

test('a flood gets 503 beside its answers, and the next request is served', { timeout: 120_000 }, async t => {
  const server = await serve(t);
  let sent = 0;
  const isOver = ({ status }) => status !== 200 || sent > 200_000;
  const answers = await flood(server.port, 800, () => (sent++, '/v1/demo/runs'), isOver);
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([200, 503]));
  assert.equal((await server.call(LOOK_UP)).status, 200);
});

test('a shutdown releases a long poll and lets a request finish', async t => {
  const server = await serve(t);
  const body = '{"eventIds":[]}';
  const upload = await server.begin('POST /v1/alerts/acknowledgements', body.length);
  const poll = await server.begin('GET /v1/alerts/events?wait=25', 0);
  const replies = Promise.all([text(poll), text(upload)]);

  const exitCode = server.stop();
  await t.waitFor(async () => assert.equal((await server.call('/health')).status, 503), { timeout: 4000 });
  upload.write(body);
  assert.match((await replies).join(), /200 OK[^]*{"events":\[\][^]*200 OK[^]*{"acknowledged":0}/);
  assert.equal(await exitCode, 0);
});

test('look-ups, alerts and bad requests add nothing to the log', async t => {
  const server = await serve(t, { env: { TJT_ALERT_INTERVAL: '0.2' } });
  const atStart = server.output();
  const [run] = (await (await server.call(LOOK_UP)).json()).runs;
  const subscription = `/v1/alerts/subscriptions/${randomUUID()}`;
  const mirror = JSON.stringify(mirrorOn(run, 1, run.stopovers.length - 1));

  const requests: [status: number, path: string, method?: string, body?: string][] = [
    [200, `/v1/runs/${run.id}/live`],
    [200, `/v1/runs/${run.id}/shape`],
    [200, '/v1/punctuality/ICE-105'],
    [200, subscription, 'PUT', mirror],
    [400, subscription, 'PUT', mirror.slice(0, -9)],
    [400, subscription, 'PUT', '['.repeat(8000) + ']'.repeat(8000)],
    [400, subscription, 'PUT', '{"__proto__":{}}'],
    [413, subscription, 'PUT', mirror.padEnd(20_000)],
    [400, LOOK_UP.replace('ICE', 'RE')],
    [404, LOOK_UP.replace('105', '9999')],
    [400, `/v1/runs/${run.id}%zz/live`],
    [431, `${LOOK_UP}&${'x'.repeat(20_000)}`],
    [404, `/${run.id}`],
  ];
  for (const [status, ...request] of requests) {
    assert.equal((await server.call(...request)).status, status, request.join(' ').slice(0, 150));
  }
  assert.notDeepEqual((await (await server.call('/v1/alerts/events?wait=25')).json()).events, []);
  assert.match(await text(await server.begin(`PUT ${subscription}`, 1e12)), /413/);
  assert.match(await text(await server.begin(`NONSENSE ${LOOK_UP}`, 0)), /400/);
  (await server.begin(`PUT ${subscription}`, 1000)).destroy();

  assert.equal(await server.stop(), 0);
  assert.equal(server.output(), atStart);
});

test('a repeated Ctrl-C still ends the server cleanly', async () => {
  const { child, ended, output } = spawnTjt(['serve', '--data', scratchDir(), '--port', '0']);
  while (!output().includes('Listening')) await once(child.stdout, 'data');
  const pressing = setInterval(() => child.kill('SIGINT'), 1);
  const { code } = await ended;
  clearInterval(pressing);
  assert.equal(code, 0);
});
