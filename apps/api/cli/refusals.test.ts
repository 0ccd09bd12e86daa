import assert from 'node:assert/strict';
import { appendFileSync, readdirSync, readFileSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { runTjt, scratchDir } from '../testing/cli.ts';
import { SMALL_FEED, writeFolder, writeScratchFile, zipOf } from '../testing/feeds.ts';
import { smallSources } from '../testing/sources.ts';

const MAX_MEMORY_MB = 300;
const REPORT_MEMORY = `
  process.on('exit', () => require('node:fs').writeFileSync(__filename + '.kb', String(process.resourceUsage().maxRSS)));`;

/** Pads a file with zeros, which take no room on the disk. */
function padded(file: string, bytes: number) {
  truncateSync(file, bytes);
  return file;
}

/** A small zip whose directory says that it holds 4 GB. */
function zipBomb() {
  const zip = Buffer.from(zipOf(SMALL_FEED));
  zip.writeUInt32LE(4e9, zip.indexOf('PK\x01\x02') + 24);
  return writeScratchFile('bomb.zip', zip);
}

function crowdedZip() {
  return writeScratchFile('many.zip', zipOf(Object.fromEntries(Array.from({ length: 10_001 }, (_, i) => [i, '']))));
}

function feedWithEndlessLine() {
  return path.dirname(padded(path.join(writeFolder(SMALL_FEED), 'stop_times.txt'), 1e9));
}

function parquetWithHugeFooter() {
  const bytes = Buffer.from(smallSources().punctuality);
  const footer = Buffer.from('....PAR1');
  footer.writeUInt32LE(9e8);
  const file = padded(writeScratchFile('footer.parquet', bytes), 1e9);
  appendFileSync(file, footer);
  return file;
}

const CASES: [what: string, kind: string, source: () => string, cause: RegExp][] = [
  ['a zip bomb', 'timetable', zipBomb, /unpacks to over 200 times its size/],
  ['a zip with too many entries', 'track', crowdedZip, /more than 10,000 entries/],
  ['a CSV line of 1 GB', 'timetable', feedWithEndlessLine, /longer than 8 MB/],
  ['1 GB of GeoJSON', 'track', () => padded(writeScratchFile('a.geojson', '{'), 1e9), /larger than/],
  ['GeoJSON of nothing but brackets', 'track', () => writeScratchFile('a.geojson', '['.repeat(1e6)), /a\.geojson: /],
  ['1 GB that is not Parquet', 'punctuality', () => padded(writeScratchFile('a.parquet', ''), 1e9), /not a Parquet/],
  ['Parquet that claims a footer of 900 MB', 'punctuality', parquetWithHugeFooter, /not a Parquet/],
];

for (const [what, kind, source, cause] of CASES) {
  test(`${what} is refused in one line, within ${MAX_MEMORY_MB} MB`, async () => {
    const dataDir = scratchDir();
    const reporter = writeScratchFile('memory.cjs', REPORT_MEMORY);
    const NODE_OPTIONS = `--max-old-space-size=${MAX_MEMORY_MB} --require ${JSON.stringify(reporter)}`;
    const { code, output } = await runTjt(['import', kind, source(), '--data', dataDir], { NODE_OPTIONS });
    assert.equal(code, 1, output);
    assert.match(output.trim().split('\n').at(-1)!, cause);
    assert.ok(Number(readFileSync(`${reporter}.kb`, 'utf8')) < 1000 * MAX_MEMORY_MB);
    assert.deepEqual(readdirSync(dataDir), []);
  });
}
