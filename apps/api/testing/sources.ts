import { readFileSync } from 'node:fs';
import { monthOf, writeHistory } from '../punctuality/testing/history-files.ts';
import { SMALL_FEED, zipOf } from './feeds.ts';

/** The bytes of a small source for each import. Editions differ in what the server then says of ICE 71. */
export function smallSources(edition: 1 | 2 = 1): Record<string, Uint8Array> {
  const coordinates = [
    [8.663789, 50.107145],
    [8.5 + edition / 100, 49.8],
    [8.468917, 49.479352],
    [8.401848, 48.993512],
  ];
  const stopTimes = SMALL_FEED['stop_times.txt']!.replaceAll('11:05', `11:0${4 + edition}`);
  return {
    track: Buffer.from(JSON.stringify({ type: 'LineString', coordinates })),
    timetable: zipOf({ ...SMALL_FEED, 'stop_times.txt': stopTimes }),
    punctuality: readFileSync(writeHistory(monthOf('2024-10', [edition], { number: '71' }))),
  };
}
