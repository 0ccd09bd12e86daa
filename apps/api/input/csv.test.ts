import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readCsv } from './csv.ts';
import { inputFile } from './input-file.ts';

async function read(content: string | Buffer, chunkSize = 65_536) {
  const bytes = Buffer.from(content);
  const chunks = [];
  for (let at = 0; at < bytes.length; at += chunkSize) chunks.push(bytes.subarray(at, at + chunkSize));
  const file = inputFile(
    { name: 'a.csv', label: 'a.csv', size: bytes.length },
    () => Readable.from(chunks),
    () => {}
  );
  const rows: string[][] = [];
  await readCsv(file, { required: ['stop_id'], optional: ['name'] }, row => {
    rows.push([row.get('stop_id'), row.get('name')]);
  });
  return rows;
}

test('a table reads the same however it was saved', async () => {
  for (const text of [
    'stop_id,name\n1,Köln\n',
    '\ufeffstop_id,name\r\n1,Köln',
    'stop_id;name\r1;Köln\r;\r',
    'name\tother\tStop ID\n Köln \t\t1\n',
    'Stops, all of them\n\n"stop_id","name"\n\n"1","Köln"\n',
  ]) {
    assert.deepEqual(await read(text), [['1', 'Köln']], JSON.stringify(text));
  }
});

test('any cells survive, wherever the chunks end', async () => {
  const cell = fc.string({ unit: fc.constantFrom('a', 'ü', '€', ',', ';', '"', '\n') }).map(text => `<${text}>`);
  const tables = fc.array(fc.tuple(cell, cell), { maxLength: 60, size: 'max' });
  await fc.assert(
    fc.asyncProperty(
      tables,
      fc.integer({ min: 1, max: 90 }),
      fc.constantFrom('\n', '\r\n'),
      async (rows, size, end) => {
        const lines = rows.map(cells => cells.map(text => `"${text.replaceAll('"', '""')}"`).join());
        assert.deepEqual(await read(['stop_id,name', ...lines].join(end), size), structuredClone(rows));
      }
    ),
    { seed: 1, numRuns: 100 }
  );
});

test('a broken table is refused with its name, row and cause', async () => {
  await assert.rejects(read('id,name\n1,a\n'), /a\.csv: the header has no column stop_id/);
  await assert.rejects(read(''), /a\.csv: the header has no column stop_id/);
  await assert.rejects(read('stop_id,name\n1,a\n2,"b\n3,c\n'), /a\.csv: row 3: a quote is not closed/);
  await assert.rejects(read('stop_id,name\n1,Aachen, Hbf\n'), /row 2: it has 3 values, but the header has 2/);
  await assert.rejects(read(Buffer.from('stop_id,name\n1,Köln\n', 'latin1')), /a\.csv: the text is not UTF-8/);
  await assert.rejects(read(`stop_id\n${'x'.repeat(9e6)}`, 1e6), /longer than 8 MB/);
});
