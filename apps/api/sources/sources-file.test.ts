import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { withLiveSources } from '../cli/serve.ts';
import { EXAMPLE_SOURCES } from '../installation.ts';
import { writeScratchFile } from '../testing/feeds.ts';
import { readSourcesFile } from './sources-file.ts';

const ADDRESS = '"https://example.org/a.zip?key=SECRET"';

test('the example names track, timetable, history and a live feed with its own timetable', async () => {
  const { track, timetable, punctuality, realtime } = await readSourcesFile(EXAMPLE_SOURCES);
  for (const address of [track?.from[0], timetable?.from[0], punctuality?.from[0], realtime?.timetable]) {
    assert.match(address!, /^https:\/\//);
  }
  assert.match(timetable!.credit!, /CC BY 4\.0/);
});

test('a file as people write it is read, and its paths count from its own folder', async () => {
  const file = writeScratchFile(
    'sources.json',
    '\uFEFF{\r\n// weekly\r\n"timetable": { "from": " feeds/a.zip", },\r\n}'
  );
  assert.deepEqual(await readSourcesFile(file), {
    timetable: { from: [path.join(path.dirname(file), 'feeds/a.zip')], everySeconds: 86_400 },
  });
});

test("the command line's interval replaces the file's, and its feed the file's whole entry", async () => {
  const sources = await readSourcesFile(EXAMPLE_SOURCES);
  const given = { data: '.', host: '127.0.0.1', port: 0 };
  assert.equal(withLiveSources(given, sources).realtimeInterval, 60);
  assert.equal(withLiveSources({ ...given, realtimeInterval: 300 }, sources).realtimeInterval, 300);
  assert.deepEqual(withLiveSources({ ...given, realtime: 'a.pb' }, sources), { ...given, realtime: 'a.pb' });
});

test('each mistake is named by its place, and no address is quoted', async () => {
  const mistakes: [string, RegExp][] = [
    [`{ "track": { "from": [${ADDRESS} }`, /invalid character '}' at 1:\d+/],
    ['{}', /names no source/],
    ['[]', /expected object/],
    [`{ "timetabel": { "from": [${ADDRESS}] } }`, /Unrecognized key: "timetabel"/],
    [`{ "track": { "from": ["a"], ${ADDRESS}: 1 } }`, /track: Unrecognized key/],
    ['{ "track": {} }', /track\.from: give a list/],
    [`{ "track": { "from": [${ADDRESS}], "everySeconds": 0 } }`, /track\.everySeconds: Too small/],
    ['{ "track": { "from": ["example.org/a.zip?key=SECRET"] } }', /track\.from: this is not a valid http/],
    ['{ "track": { "from": ["ftp://user:SECRET@example.org/a"] } }', /track\.from: this is not a valid http/],
    ['{ "punctuality": { "from": ["https://example.org/{SECRET}"] } }', /the only placeholder is {month}/],
    [`{ "boards": { "from": [${ADDRESS}, ${ADDRESS}] } }`, /boards\.from: give exactly one/],
  ];
  for (const [text, message] of mistakes) {
    await assert.rejects(readSourcesFile(writeScratchFile('sources.json', text)), (error: Error) => {
      assert.match(error.message, message);
      assert.doesNotMatch(error.message, /SECRET/);
      return error.name === 'InputError';
    });
  }
});
