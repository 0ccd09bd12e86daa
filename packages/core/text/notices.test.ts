import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_HISTORY_NOTICE } from '../demo/history.ts';
import { DEMO_NOTICE } from '../demo/timetable.ts';
import { STATIONS_CREDIT } from '../stations/catalog.ts';
import { wordNotices } from './notices.ts';
import { translate } from './translate.ts';

test("subjects and demo credits are translated, and a publisher's credit is kept, once", () => {
  const delfi = { subject: 'Timetable', credit: 'DELFI e.V., CC BY 4.0' };
  const notices = [delfi, DEMO_NOTICE, { ...delfi, credit: 'ÖBB' }, delfi, DEMO_HISTORY_NOTICE];
  assert.deepEqual(wordNotices(translate.de, [...notices, { subject: 'Weather', credit: 'DWD' }]), [
    { subject: 'Fahrplan', credits: ['DELFI e.V., CC BY 4.0', 'ÖBB'] },
    {
      subject: 'Fahrplan und Echtzeitdaten',
      credits: ['Demodaten: Züge, Zeiten, Gleise und Verspätungen sind erfunden'],
    },
    { subject: 'Pünktlichkeit', credits: ['Demodaten: Die Statistik ist erfunden'] },
    { subject: 'Weather', credits: ['DWD'] },
  ]);
});

test("the generated station list's credit is one that the catalogue knows", () => {
  const [{ credits }] = wordNotices(translate.de, [{ subject: 'Stations', credit: STATIONS_CREDIT }]);
  assert.match(credits[0], /OpenStreetMap-Mitwirkende/);
});
