import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { scratchDir } from '../../testing/cli.ts';
import { collection, km, line } from '../testing/sketch.ts';
import { collectGeoJson, readGeoJson } from './geojson.ts';
import { LineCollector } from './line-collector.ts';

async function readInChunks(text: string, chunkBytes: number) {
  const bytes = Buffer.from(text);
  async function* read() {
    for (let start = 0; start < bytes.length; start += chunkBytes) yield bytes.subarray(start, start + chunkBytes);
  }
  const collector = new LineCollector();
  await readGeoJson({ name: 'a.geojson', label: 'a.geojson', size: bytes.length, read }, collector);
  return collector;
}

const features = [
  ...[1, 2, 3, 4].map(i => line(km(`0,${i} 5,${i + 1} 10,${i}`), { name: 'Süd "],{"', 7: [i], maxspeed: 40 * i })),
  { type: 'Feature', geometry: null },
];
const document = { crs: { features: [1, 2] }, ...collection(...features), bbox: [9, 50, 10, 51] };

test('streaming gives the same lines as parsing whole, wherever the chunks end', async () => {
  const whole = new LineCollector();
  collectGeoJson(document, 'whole', whole);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 600 }), fc.nat(2), async (chunkBytes, indent) => {
      const { lines, dropped } = await readInChunks(`\uFEFF${JSON.stringify(document, null, indent)}\r\n`, chunkBytes);
      assert.deepEqual([lines, dropped], [whole.lines, whole.dropped]);
    }),
    { seed: 1 }
  );
});

test('a file that is cut off anywhere is refused', async () => {
  const text = JSON.stringify(document);
  for (let length = 1; length < text.length; length++) {
    await assert.rejects(readInChunks(text.slice(0, length), 100), /not valid JSON/, `cut at ${length}`);
  }
});

test('a second document after the first is refused, not ignored', async () => {
  await assert.rejects(
    readInChunks(features.map(feature => JSON.stringify(feature)).join('\n'), 100),
    /not valid JSON/
  );
});

test('a feature that would fill the memory is refused', async () => {
  const text = JSON.stringify(collection(line(km('0,0 1,0'), { note: 'x'.repeat(32e6) })));
  await assert.rejects(readInChunks(text, 1e6), /one feature is larger than 30 MB/);
});

test('a file of 36 MB is read on a heap of 32 MB', () => {
  const points = Array.from({ length: 500 }, (_, i) => i / 50);
  const lines = Array.from({ length: 1900 }, (_, i) => line(points.map(east => [east, i / 7])));
  const file = path.join(scratchDir(), 'large.geojson');
  writeFileSync(file, JSON.stringify(collection(...lines)));

  const script = `
    import { LineCollector } from ${JSON.stringify(import.meta.resolve('./line-collector.ts'))};
    import { readSource } from ${JSON.stringify(import.meta.resolve('./read-source.ts'))};
    await readSource(process.argv[1], new LineCollector(), console.log);`;
  const output = execFileSync(process.execPath, ['--max-old-space-size=32', '--input-type=module', '-e', script, file]);
  assert.match(String(output), /1,900 lines/);
});
