import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAnswer } from './parse-answer.ts';
import { board, FULDA, planned, stop } from './testing/invented.ts';

test('what is not a whole, plain board is refused with its cause', () => {
  const good = board(planned(FULDA));
  const refused: [string, RegExp][] = [
    ['', /not well-formed/],
    ['<html><body>Maintenance</body></html>', /not a station board/],
    ['{"error":1}', /not well-formed/],
    [good.slice(0, -12), /not well-formed/],
    [good.replace('pp="3"', 'pp="&x;"'), /not well-formed/],
    [`<!DOCTYPE timetable [<!ENTITY x "y">]>${good}`, /entities/],
    [board('<s>'.repeat(50)), /nested too deeply/],
    [good.replace('pp="3"', `pp="${'3'.repeat(5000)}"`), /overlong/],
  ];
  for (const [xml, cause] of refused) assert.throws(() => parseAnswer(xml), cause, xml.slice(0, 60));
});

test('character references are read, and regional trains, connections and odd values are passed over', () => {
  const connection = `<conn>${stop(9, '<tl c="ICE" n="1"/><dp ct="09:00"/>', '4')}</conn>`;
  const { records } = parseAnswer(
    board(
      stop(1, '<tl c="RE" n="5"/>'),
      '<s id="nonsense"/>',
      stop(2, `${connection}<tl c="RJX" n="060"/><dp ct="soon" ppth="K&#246;ln Hbf|A &amp; B"/>`)
    )
  );
  assert.deepEqual(
    records.map(({ index, train, dep }) => [index, train, dep?.changed.time, dep?.planned.path]),
    [[2, { trainType: 'RJ', trainNumber: '60' }, undefined, 'Köln Hbf|A & B']]
  );
});
