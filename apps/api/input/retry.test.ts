import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { serveOnLoopback } from '../testing/feeds.ts';
import { fetchIfChanged } from './fetch-bytes.ts';
import { retryAfterMs, retryDelayMs } from './retry.ts';

const LIMITS = { maxBytes: 100, silenceMs: 60_000 };

test('the pause doubles up to its limit, and is never shorter than the server asked', () => {
  const backOff = { firstMs: 10, longestMs: 50 };
  assert.deepEqual(
    [1, 2, 3, 4, 5000].map(failures => retryDelayMs(failures, backOff)),
    [10, 20, 40, 50, 50]
  );
  assert.equal(retryDelayMs(1, backOff, 900), 900);
});

test("Retry-After is seconds, or a date by the server's own clock, and at most a day", () => {
  const pause = (value: string) =>
    retryAfterMs(new Headers({ 'retry-after': value, date: 'Thu, 14 Mar 2019 10:00:00 GMT' }));
  assert.equal(pause('120'), 120_000);
  assert.equal(pause('Thu, 14 Mar 2019 10:05:00 GMT'), 300_000);
  assert.equal(pause('99999999999'), 86_400_000);
  for (const value of ['', 'soon', '-5', 'Thu, 14 Mar 2019 09:00:00 GMT']) assert.equal(pause(value), 0);
});

test('an unchanged file is not sent again, also behind a redirect', async t => {
  const lastModified = 'Thu, 14 Mar 2019 10:00:00 GMT';
  const url = await serveOnLoopback(t, ({ url, headers }, response) => {
    if (url === '/busy') response.writeHead(429, { 'retry-after': 7 }).end();
    else if (url === '/latest') response.writeHead(302, { location: '/file' }).end();
    else if (headers['if-none-match'] === '"1"' && headers['if-modified-since'] === lastModified)
      response.writeHead(304).end();
    else response.writeHead(200, { etag: '"1"', 'last-modified': lastModified }).end('text');
  });
  const { validators, bytes } = (await fetchIfChanged(`${url}/latest`, LIMITS))!;
  assert.equal(`${await buffer(bytes)}`, 'text');
  assert.equal(await fetchIfChanged(`${url}/latest`, { ...LIMITS, validators }), null);
  await assert.rejects(fetchIfChanged(`${url}/busy`, LIMITS), { status: 429, retryAfterMs: 7000 });
});
