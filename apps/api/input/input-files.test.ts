import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { serveOnLoopback, writeFolder, writeScratchFile, zipOf } from '../testing/feeds.ts';
import { withInputFiles } from './input-files.ts';
import { INPUT_LIMITS, type InputLimits } from './limits.ts';
import { withLocalPath } from './local-path.ts';

const quiet = () => {};
const FILES = { 'a.txt': 'first', 'b.txt': 'second' };

function contents(source: string, limits: Partial<InputLimits> = {}) {
  return withInputFiles(
    source,
    quiet,
    async files => Object.fromEntries(await Promise.all(files.map(async file => [file.name, await text(file.read())]))),
    { ...INPUT_LIMITS, ...limits }
  );
}

test('a folder, a zip and an address give the same files', async t => {
  const zip = zipOf({ ...FILES, '__MACOSX/._a.txt': 'noise' });
  const url = await serveOnLoopback(t, (_request, response) => response.end(zip));
  for (const source of [writeFolder(FILES), writeScratchFile('in.zip', zip), `${url}/latest`]) {
    assert.deepEqual(await contents(source), FILES);
  }
  assert.deepEqual(await contents(writeScratchFile('a.txt', 'first')), { 'a.txt': 'first' });
});

test('a missing file, and a zip that is cut off, altered or too large, are named', async () => {
  await assert.rejects(contents('/no/such/feed'), /\/no\/such\/feed: there is no such file or folder/);
  const zip = Buffer.from(zipOf(FILES));
  await assert.rejects(contents(writeScratchFile('in.zip', zip.subarray(0, 60))), /in\.zip: the zip is damaged/);
  await assert.rejects(contents(writeScratchFile('in.zip', zip), { unpackedBytes: 10 }), /unpacks to more than/);
  await assert.rejects(contents(writeScratchFile('in.zip', zip), { zipEntries: 1 }), /more than 1 entries/);

  const altered = Buffer.from(zip);
  altered[zip.indexOf('a.txt') + 'a.txt'.length + 2] ^= 1;
  await assert.rejects(contents(writeScratchFile('in.zip', altered)), /in\.zip\/a\.txt: /);
});

test('an entry cannot outgrow the size that it states', async () => {
  const zip = Buffer.from(zipOf({ 'a.txt': 'x'.repeat(1e6) }));
  zip.writeUInt32LE(10, zip.indexOf('PK\x01\x02') + 24);
  await assert.rejects(contents(writeScratchFile('in.zip', zip)), /a\.txt: too many bytes/);
});

test('a download that is refused, endless or silent fails without showing its key', async t => {
  const url = await serveOnLoopback(t, (request, response) => {
    if (request.url?.startsWith('/gone')) response.writeHead(404).end();
    else response.write('x'.repeat(2000));
  });
  await assert.rejects(contents(`${url}/gone?key=secret`), { message: `${url}/…: the server answered 404` });
  await assert.rejects(contents(`${url}/a`, { downloadBytes: 1000 }), /larger than 1 kB/);
  await assert.rejects(contents(`${url}/a`, { silenceMs: 100 }), /sent nothing for 0.1 s/);
});

test('a download is removed afterwards', async t => {
  const url = await serveOnLoopback(t, (_request, response) => response.end('text'));
  const file = await withLocalPath(`${url}/a.txt`, quiet, async localPath => {
    assert.ok(existsSync(localPath));
    return localPath;
  });
  assert.ok(!existsSync(file));
});
