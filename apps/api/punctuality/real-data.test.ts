import assert from 'node:assert/strict';
import { test } from 'node:test';
import { punctualitySchema } from '@tjt/core/model/punctuality';
import { asyncBufferFromFile, parquetReadObjects } from 'hyparquet';
import { openData, withoutOpenData } from '../../../scripts/open-data.ts';
import { runImport, scratchDir, startServer } from '../testing/cli.ts';

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
const HAS_LEVELS = /^(Berlin Hbf|München Hbf|Köln Messe)/;

/** The same figures the plain way: whole rows, and only the types that these files number. */
async function arrivalsByTrain(file: string) {
  const rows = await parquetReadObjects({ file: await asyncBufferFromFile(file) });
  const arrivals = rows
    .filter(row => /^(ICE|IC|EC) \d+$/.test(row.train_name) && row.arrival_planned_time)
    .map(row => ({
      train: row.train_name.replace(' ', '-'),
      isCancelled: row.is_canceled,
      eva: row.eva.slice(1),
      place: HAS_LEVELS.exec(row.xml_station_name)?.[0] ?? row.eva,
      delay: Math.max(0, (row.arrival_change_time - row.arrival_planned_time) / 60_000),
    }));
  return Map.groupBy(arrivals, arrival => arrival.train);
}

for (const name of ['2024-10-sample', '2024-10-subset']) {
  test(`the server's figures for ${name} agree with a plain computation`, { skip: withoutOpenData }, async t => {
    const file = openData('punctuality', `${name}.parquet`);
    const dataDir = scratchDir();
    await runImport('punctuality', [file], dataDir);
    const server = await startServer({ dataDir });
    t.after(server.stop);
    const history = async (train: string) =>
      punctualitySchema.parse(await (await fetch(`${server.url}/v1/punctuality/${train}`)).json());

    const expected = await arrivalsByTrain(file);
    assert.ok(expected.size > 30);
    t.diagnostic(`${expected.size} trains`);
    for (const [train, all] of expected) {
      const arrivals = all.filter(arrival => !arrival.isCancelled);
      const { months, perStop } = await history(train);
      const delays = arrivals.map(({ delay }) => delay);
      assert.deepEqual(months, [
        {
          month: '2024-10',
          avgDelayMin: delays.length > 0 ? mean(delays) : null,
          onTimeShare: delays.filter(delay => delay < 6).length / all.length,
          arrivals: all.length,
          cancelled: all.length - arrivals.length,
        },
      ]);
      for (const { eva, place } of arrivals) {
        const there = arrivals.filter(arrival => arrival.place === place);
        assert.equal(perStop[eva], mean(there.map(({ delay }) => delay)), `${train} at ${eva}`);
      }
    }
    for (const line of ['FLX-10', 'FLX-20', 'FLX-30']) assert.deepEqual((await history(line)).months, []);
  });
}
