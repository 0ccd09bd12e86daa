import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { zstdCompressSync } from 'node:zlib';
import { DuckDBInstance } from '@duckdb/node-api';
import Database from 'better-sqlite3';
import { schemaFromColumnData } from 'hyparquet-writer';
import { scratchDir } from '../testing/cli.ts';
import { HISTORY_FILE } from './history-file.ts';
import { importPunctuality } from './import-punctuality.ts';
import { openHistory } from './open-history.ts';
import { historyColumns, monthOf, writeHistory, writeParquet } from './testing/history-files.ts';

function dataFolder() {
  const dataDir = scratchDir();
  const log: string[] = [];
  function read(train = 'ICE-598') {
    const history = openHistory(dataDir)!;
    const found = history.of(train);
    history.close();
    return found;
  }
  return {
    dataDir,
    log,
    read,
    load: (...files: string[]) => importPunctuality(files, dataDir, line => log.push(line)),
    /** "month mean×arrivals" */
    months: (train?: string) => read(train).months.map(m => `${m.month} ${m.avgDelayMin}×${m.arrivals}`),
  };
}

for (const edition of ['old', 'current'] as const) {
  test(`${edition} columns: early is 0, 6 minutes is late, and cancelled is not on time and has no delay`, async () => {
    const { load, read } = dataFolder();
    const rows = [
      ...monthOf('2024-10', [-3, 5, 6]),
      ...monthOf('2024-10', [13], { eva: '08000244', departureCancelled: true }),
      ...monthOf('2024-10', [50], { cancelled: true }),
      { planned: '2024-10-08 12:00', actual: null, eva: '08000152', cancelled: true },
      ...monthOf('2024-10', [50], { type: 'RE' }),
      { planned: null, time: '2024-10-09 08:00' },
      { planned: '2024-10-09 12:00', actual: null, time: '2024-10-09 12:00' },
    ];
    await load(writeHistory(rows, edition));
    assert.deepEqual(read().months, [
      { month: '2024-10', avgDelayMin: 6, onTimeShare: 2 / 6, arrivals: 6, cancelled: 2 },
    ]);
    assert.deepEqual(read().perStop, { 8000105: 11 / 3, 8000244: 13 });
  });

  test(`${edition} columns: a line is not a train number, RJX is RJ, and padding goes`, async () => {
    const { load, months } = dataFolder();
    const rows = [
      ...monthOf('2024-10', [1], { type: 'FLX', number: null, line: '10' }),
      ...monthOf('2024-10', [2], { type: 'NJ', number: null }),
      ...monthOf('2024-10', [3], { type: 'RJX', number: '063' }),
    ];
    await load(writeHistory(rows, edition));
    assert.deepEqual([months('FLX-10'), months('NJ-0'), months('RJ-63')], [[], [], ['2024-10 3×1']]);
  });
}

test('a train whose arrivals were all cancelled is in the data', async () => {
  const { load, read } = dataFolder();
  await load(writeHistory(monthOf('2024-10', [0, 0], { cancelled: true })));
  assert.deepEqual(read().months, [{ month: '2024-10', avgDelayMin: null, onTimeShare: 0, arrivals: 2, cancelled: 2 }]);
  assert.deepEqual(read().perStop, {});
});

test('months stored by 0.1.0 stay, also through an import, with their cancellations unknown', async () => {
  const { dataDir, load, read } = dataFolder();
  new Database(path.join(dataDir, HISTORY_FILE.name))
    .exec(
      `PRAGMA user_version = 1;
      CREATE TABLE months (month TEXT PRIMARY KEY, arrivals INTEGER NOT NULL, imported_at TEXT NOT NULL);
      CREATE TABLE stops (train_key TEXT NOT NULL, month TEXT NOT NULL, eva TEXT NOT NULL, arrivals INTEGER NOT NULL,
        on_time INTEGER NOT NULL, delay_min INTEGER NOT NULL, PRIMARY KEY (train_key, month, eva)) WITHOUT ROWID;
      INSERT INTO months VALUES ('2024-09', 4, '2024-10-02T09:00:00.000Z');
      INSERT INTO stops VALUES ('ICE-598', '2024-09', '8000105', 4, 3, 20)`
    )
    .close();
  const september = { month: '2024-09', avgDelayMin: 5, onTimeShare: 0.75, arrivals: 4, cancelled: null };
  assert.deepEqual(read(), { months: [september], perStop: { 8000105: 5 }, loadedAt: '2024-10-02T09:00:00.000Z' });

  await load(writeHistory(monthOf('2024-10', [10])));
  assert.deepEqual([read().months[0], read().months[1].cancelled, read().perStop], [september, 0, { 8000105: 6 }]);
});

test('an empty or damaged history file is started anew', async () => {
  const { dataDir, load, months, log } = dataFolder();
  const location = path.join(dataDir, HISTORY_FILE.name);
  await load(writeHistory(monthOf('2024-09', [2])));
  for (const content of ['', 'no database', readFileSync(location).fill(0, 4096, 8192)]) {
    writeFileSync(location, content);
    log.length = 0;
    await load(writeHistory(monthOf('2024-10', [3])));
    assert.deepEqual(months(), ['2024-10 3×1']);
    assert.match(log.join('\n'), /punctuality.sqlite is damaged/);
  }
});

test('a copy in LZ4 with numeric columns is read, whatever its path looks like', async () => {
  const { load, months } = dataFolder();
  const folder = path.join(scratchDir(), 'train_type=RE');
  mkdirSync(folder);
  const copy = path.join(folder, `it's [1]*.parquet`);
  writeParquet(historyColumns(monthOf('2024-10', [50])), { filename: path.join(folder, `it's 1.parquet`) });
  const db = await (await DuckDBInstance.create()).connect();
  const numeric = 'eva::BIGINT AS eva, train_number::DOUBLE AS train_number, 0 AS arrival_is_canceled';
  await db.run(
    `COPY (SELECT * REPLACE (${numeric}) FROM read_parquet($from)) TO $copy (FORMAT PARQUET, COMPRESSION LZ4)`,
    {
      from: writeHistory(monthOf('2024-10', [4], { type: ' ice' })),
      copy,
    }
  );
  await load(copy);
  assert.deepEqual(months(), ['2024-10 4×1']);
});

test("a row's month is that of its time", async () => {
  const { load, months } = dataFolder();
  await load(writeHistory([{ planned: '2024-09-30 23:50', delay: 4, time: '2024-10-01 00:02' }]));
  assert.deepEqual(months(), ['2024-10 4×1']);
});

test('a delay is real minutes when the clocks change', async () => {
  const { load, months } = dataFolder();
  const rows = [
    { planned: '2025-03-30 01:55', actual: '2025-03-30 03:05' },
    { planned: '2025-10-26 02:50', actual: '2025-10-26 02:10' },
    { planned: '2026-03-28 23:00', actual: '2026-03-29 04:00' },
    { planned: '2026-04-05 01:55', actual: '2026-04-05 03:05' },
  ];
  await load(writeHistory(rows));
  assert.deepEqual(months(), ['2025-03 10×1', '2025-10 20×1', '2026-03 240×1', '2026-04 70×1']);
});

test('a copy saved with a time zone and another compression gives Berlin months', async () => {
  const { load, months } = dataFolder();
  const columnData = historyColumns([{ planned: '2024-09-30 22:30', delay: 7 }]);
  const logical_type = { type: 'TIMESTAMP', isAdjustedToUTC: true, unit: 'MILLIS' };
  const schema = schemaFromColumnData({ columnData }).map(e => (/time$/.test(e.name) ? { ...e, logical_type } : e));
  const untyped = columnData.map(({ name, data }) => ({ name, data }));
  await load(writeParquet(untyped, { schema, codec: 'ZSTD', compressors: { ZSTD: bytes => zstdCompressSync(bytes) } }));
  assert.deepEqual(months(), ['2024-10 7×1']);
});

test("a station's levels share one mean, over the three latest months", async () => {
  const { load, read } = dataFolder();
  const rows = [
    ...monthOf('2024-07', [90], { eva: '08011160' }),
    ...monthOf('2024-08', [2, 4], { eva: '08011160' }),
    ...monthOf('2024-10', [9], { eva: '08098160' }),
  ];
  await load(writeHistory(rows));
  assert.deepEqual(read().perStop, { 8011160: 5, 8098160: 5 });
});

test('a month imported again is replaced whole, and its stray rows spare the neighbours', async () => {
  const { load, months, log } = dataFolder();
  await load(...['2024-09', '2024-10', '2024-11'].map(month => writeHistory(monthOf(month, [2, 4]))));
  await load(writeHistory(monthOf('2024-10', [1, 1], { number: '1' })));
  const strays = [{ planned: '2024-09-30 23:58' }, { planned: '2024-10-31 23:58', delay: 40 }];
  await load(writeHistory([...monthOf('2024-10', [8, 8, 8]), ...strays]));
  assert.deepEqual(months(), ['2024-09 3×2', '2024-10 8×3', '2024-11 3×2']);
  assert.deepEqual(months('ICE-1'), []);
  assert.match(log.join('\n'), /2024-11: only stray rows/);
});

test('a month that has lost over 15 % of its arrivals is refused, unless it is forced', async () => {
  const { load, months, dataDir } = dataFolder();
  const october = (arrivals: number) => writeHistory(monthOf('2024-10', Array(arrivals).fill(2)));
  await load(october(20));
  await assert.rejects(load(october(16)), /refused, because it has 16 arrivals in 2024-10, and the stored history 20/);
  assert.deepEqual(months(), ['2024-10 2×20']);
  await load(october(17));
  await importPunctuality([october(1)], dataDir, () => {}, { force: true });
  assert.deepEqual(months(), ['2024-10 2×1']);
});

test('stray rows do not start a month of their own', async () => {
  const { load, months } = dataFolder();
  await load(writeHistory([...monthOf('2024-10', Array(25).fill(2)), { planned: '2024-11-01 00:05', delay: 80 }]));
  assert.deepEqual(months(), ['2024-10 2×25']);
});

test("a folder's files add up to one month, and an arrival in two of them counts once", async () => {
  const { load, months } = dataFolder();
  const folder = scratchDir();
  const rows = monthOf('2024-10', [1, 2, 3, 10]);
  writeParquet(historyColumns(rows.slice(0, 3)), { filename: path.join(folder, 'a.parquet') });
  writeParquet(historyColumns(rows.slice(2), 'old'), { filename: path.join(folder, 'b.PARQUET') });
  writeFileSync(path.join(folder, 'README.md'), 'Not data');
  await load(folder);
  assert.deepEqual(months(), ['2024-10 4×4']);
});

test('a bad file is named with its fault, and changes nothing', async () => {
  const { load, months } = dataFolder();
  await load(writeHistory(monthOf('2024-10', [2])));
  const rows = monthOf('2024-10', [30, 31]);
  const good = writeHistory(rows);
  function altered(change: (bytes: Buffer) => Buffer) {
    const file = path.join(scratchDir(), 'bad.parquet');
    writeFileSync(file, change(readFileSync(good)));
    return file;
  }
  const withoutTime = historyColumns(rows).filter(column => column.name !== 'time');
  const faults: [string, RegExp][] = [
    [altered(bytes => bytes.subarray(0, -20)), /bad.parquet: this is not a Parquet file, or its end is missing/],
    [altered(() => Buffer.alloc(0)), /not a Parquet file/],
    [altered(bytes => bytes.fill(0xff, 4, 60)), /its rows cannot be read/],
    [writeParquet(withoutTime), /no column time/],
    [writeParquet([...withoutTime, { name: 'time', data: ['a', 'b'] }]), /time does not hold timestamps/],
    [writeHistory(monthOf('2024-10', [1], { type: 'S' })), /no arrival of a long-distance train/],
    [scratchDir(), /no .parquet file/],
    [path.join(scratchDir(), 'absent'), /no such file/],
  ];
  for (const [file, message] of faults) await assert.rejects(load(good, file), { name: 'InputError', message });
  assert.deepEqual(months(), ['2024-10 2×1']);
});
