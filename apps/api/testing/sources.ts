import { readFileSync } from 'node:fs';
import { monthOf, writeHistory } from '../punctuality/testing/history-files.ts';
import { importTimetable } from '../timetable/import-timetable.ts';
import { importTrack } from '../track/import-track.ts';
import { scratchDir } from './cli.ts';
import { type Files, SMALL_FEED, writeFolder, writeScratchFile, zipOf } from './feeds.ts';

function smallTrack(edition: 1 | 2) {
  const coordinates = [
    [8.663789, 50.107145],
    [8.5 + edition / 100, 49.8],
    [8.468917, 49.479352],
    [8.401848, 48.993512],
  ];
  return Buffer.from(JSON.stringify({ type: 'LineString', coordinates }));
}

/** A data folder with that timetable. Its small track spares each server the second that the built-in one takes. */
export async function dataFolderWith(feed: Files) {
  const dataDir = scratchDir();
  await importTrack([writeScratchFile('track.geojson', smallTrack(1))], dataDir, () => {});
  await importTimetable([writeFolder(feed)], dataDir, () => {});
  return dataDir;
}

/** The bytes of a small source for each import. Editions differ in what the server then says of ICE 71. */
export function smallSources(edition: 1 | 2 = 1): Record<string, Uint8Array> {
  const stopTimes = SMALL_FEED['stop_times.txt']!.replaceAll('11:05', `11:0${4 + edition}`);
  return {
    track: smallTrack(edition),
    timetable: zipOf({ ...SMALL_FEED, 'stop_times.txt': stopTimes }),
    punctuality: readFileSync(writeHistory(monthOf('2024-10', [edition], { number: '71' }))),
  };
}
