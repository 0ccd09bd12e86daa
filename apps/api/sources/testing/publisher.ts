import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import type { TestContext } from 'node:test';
import { monthOf, writeHistory } from '../../punctuality/testing/history-files.ts';
import { type Files, serveOnLoopback, SMALL_FEED, stopTimes, table } from '../../testing/feeds.ts';

interface Edition {
  /** ICE 71 and the numbers after it. */
  trains?: number;
  from?: string;
  to?: string;
  /** At Karlsruhe. */
  arrival?: string;
}

/** An invented feed of daily trains from Frankfurt to Karlsruhe. */
export function feedOf({
  trains = 10,
  from = '2030-01-01',
  to = '2030-12-31',
  arrival = '11:05',
}: Edition = {}): Files {
  const numbers = Array.from({ length: trains }, (_, index) => 71 + index);
  const period = `${from},${to}`.replaceAll('-', '');
  return {
    ...SMALL_FEED,
    'routes.txt': table('route_id,route_long_name,route_type', ...numbers.map(n => `r${n},ICE ${n},2`)),
    'trips.txt': table('route_id,service_id,trip_id', ...numbers.map(n => `r${n},daily,t${n}`)),
    'calendar.txt': SMALL_FEED['calendar.txt']!.replace('20300101,20301231', period),
    'stop_times.txt': stopTimes(
      ...numbers.flatMap(n => [
        `t${n},10:00:00,10:00:00,8000105,1`,
        `t${n},10:38:00,10:41:00,8000244,2`,
        `t${n},${arrival}:00,${arrival}:00,8000191,3`,
      ])
    ),
  };
}

/** A month in which ICE 71 was always that late. */
export function historyOf(month: string, delay: number) {
  return readFileSync(writeHistory(monthOf(month, Array(20).fill(delay), { number: '71' })));
}

/** A web server on loopback whose files the test changes. A listener in place of a file answers as it likes. */
export async function startPublisher(t: TestContext) {
  const files: Record<string, Uint8Array | RequestListener> = {};
  /** Such as "gtfs.zip 304". */
  const answers: string[] = [];
  const url = await serveOnLoopback(t, (request, response) => {
    const name = request.url!.split('?')[0].split('/').at(-1)!;
    const file = files[name];
    if (typeof file === 'function') {
      file(request, response);
    } else if (!file) {
      response.writeHead(404).end();
    } else {
      const etag = `"${hash('sha1', file)}"`;
      if (request.headers['if-none-match'] === etag) response.writeHead(304).end();
      else response.writeHead(200, { etag }).end(file);
    }
    answers.push(`${name} ${response.statusCode}`);
  });
  return { url, files, takeAnswers: () => answers.splice(0) };
}
