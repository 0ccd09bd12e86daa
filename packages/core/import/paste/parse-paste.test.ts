import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkProperty } from '../../testing/property.ts';
import type { ImportFailure } from '../failure.ts';
import { isFailure, type Itinerary } from '../itinerary.ts';
import { MAX_CHARACTERS } from '../limits.ts';
import { printedReport } from '../report.ts';
import { cases, caseText } from '../testing/cases.ts';
import { parsePaste } from './parse-paste.ts';

const direct = caseText('paste-app-de-direct.txt');
const bare = caseText('paste-bare-one-line.txt');
const failureOf = (text: string) => parsePaste(text) as ImportFailure;
const plansOf = (text: string) => (parsePaste(text) as Itinerary).plans;

const VARIANTS: Record<string, (text: string) => string> = {
  CRLF: text => text.replaceAll('\n', '\r\n'),
  CR: text => text.replaceAll('\n', '\r'),
  'doubled line ends': text => text.replaceAll('\n', ' \n\n'),
  'one line': text => text.replaceAll('\n', ' '),
  'no-break spaces': text => text.replaceAll(' ', '\u00a0'),
  'decomposed umlauts': text => text.normalize('NFD'),
  'upper case': text => text.toUpperCase(),
  'lower case': text => text.toLowerCase(),
  quoted: text => text.replace(/^/gm, '> '),
  'in a chat': text =>
    `[06.01.2027, 10:15] Mara: Nicht am 02.02.2027, ich fahre nach Köln und bin ab 18:00 frei\n` +
    `[06.01.2027, 10:16] Mara: ${text}\n[06.01.2027, 10:20] Jonas: ok, from 10:00 to 12:00 I am busy. ICE 1?`,
};

for (const { name, expected } of cases('.txt')) {
  test(name, () => {
    assert.deepEqual(printedReport(parsePaste(caseText(name))), expected);
    for (const [variant, change] of Object.entries(VARIANTS)) {
      const report = printedReport(parsePaste(change(caseText(name))));
      assert.equal(JSON.stringify(report).toLowerCase(), JSON.stringify(expected).toLowerCase(), variant);
    }
  });
}

test('lines that a mail program broke are read whole', () => {
  for (const text of [direct, bare, caseText('paste-app-de-three-legs.txt'), caseText('paste-web-de-direct.txt')]) {
    for (let width = 20; width < 80; width++) {
      const wrapped = text.replaceAll('\n', ' ').replace(new RegExp(`(.{1,${width}}) `, 'g'), '$1\n');
      assert.deepEqual(parsePaste(wrapped), parsePaste(text), wrapped);
    }
  }
});

test('the arrival is kept, and regional legs are named', () => {
  const { plans, leftOut } = parsePaste(caseText('paste-app-de-short-hours-mixed.txt')) as Itinerary;
  assert.equal(plans[0].plannedArrival, '2027-03-09T07:56:00.000Z');
  assert.deepEqual(
    leftOut.map(leg => leg.product),
    ['Bus 104', 'S1', 'RE30 (4154)']
  );
});

test('two connections keep their own dates, and one pasted twice counts once', () => {
  const plans = plansOf([direct, direct, caseText('paste-app-en-two-legs.txt')].join('\n'));
  assert.deepEqual(
    plans.map(plan => plan.boardingDate),
    ['2027-01-15', '2027-04-17', '2027-04-17']
  );
});

test('the hour that the clocks repeat is not the next day', () => {
  const night = direct.replace('15.01.2027', '31.10.2027').replace('08:28', '02:50').replace('11:29', '02:10');
  assert.match(plansOf(night)[0].plannedArrival!, /^2027-10-31/);
});

test('a platform is no part of a name, whatever it is called', () => {
  assert.equal(plansOf(direct.replace('Gleis 2', 'Bahnsteig 8A-B'))[0].destName, 'Mannheim Hbf');
});

test('a last stop without a platform does not run on into the chat', () => {
  const text = `${direct.replace(', Gleis 2', '')}\nBis dann, Gleis 5?`;
  for (const pasted of [text, text.replaceAll('\n', ' ')]) assert.equal(plansOf(pasted)[0].destName, 'Mannheim Hbf');
});

test('the date is read in each way of writing it', () => {
  const dates = ['15/01/2027', '1/15/27', '15 Jan 2027', '15. Januar 2027', 'Jan 15, 2027', '2027-01-15', '15-01-2027'];
  for (const date of dates) assert.deepEqual(plansOf(direct.replace('15.01.2027', date)), plansOf(direct), date);
  assert.equal(plansOf(direct.replace('Fr. 15.01.2027', 'Sa. 03/04/2027'))[0].boardingDate, '2027-04-03');
  assert.equal(plansOf(direct.replace('Fr. 15.01.2027', 'Thu, 03/04/2027'))[0].boardingDate, '2027-03-04');
});

test("a second connection without a date does not take the first one's", () => {
  const undated = direct.replace('15.01.2027', '').replace('598', '599');
  for (const second of [undated, undated.slice(undated.indexOf('ICE'))]) {
    assert.equal(failureOf(`${direct}\n${second}`).cause, 'no-date');
  }
});

test('a name with no heading to vouch for it is cut from the chat too', () => {
  for (const name of ['Fulda', 'Berlin Hbf (tief)', 'Freiburg(Brsg)Hbf', 'Praha hl.n.', 'Nirgendwo Hbf']) {
    for (const chat of [' am Freitag', ', bis dann', '! 🙂', ' (hoffentlich)']) {
      assert.equal(plansOf(`15.01.2027 ICE 598 Ab 08:28 Ulm Hbf An 11:29 ${name}${chat}`)[0].destName, name);
    }
  }
});

test('a regional summary with chat behind it is still one train', () => {
  const summary = caseText('paste-web-de-direct.txt').replaceAll('ICE 76', 'RE 5').split('\nVerbindung')[0];
  assert.equal(failureOf(`${summary} bis dann`).cause, 'regional-only');
});

test('a garbled line neither loses a train nor moves it to another day', () => {
  const three = caseText('paste-app-de-three-legs.txt');
  for (const time of three.match(/A[bn] \d\d:/g)!)
    assert.equal(failureOf(three.replace(time, '?')).cause, 'incomplete');
  const night = caseText('paste-app-de-after-midnight.txt');
  assert.deepEqual(plansOf(night.replace('An 23:', '?')), plansOf(night));
});

test('a bus platform does not make the next train a bus', () => {
  const night = caseText('paste-app-de-after-midnight.txt');
  for (const platform of ['SEV', 'Bus 3']) {
    assert.deepEqual(plansOf(night.replace('Gleis 8', `Gleis ${platform}`)), plansOf(night));
  }
});

test('a replacement bus is not the train whose number it bears', () => {
  assert.equal(failureOf(direct.replace('ICE 598', 'Bus IC 598')).cause, 'regional-only');
});

test('a summary with a change gives only its first train, date and origin', () => {
  assert.deepEqual(failureOf(caseText('paste-web-de-with-change.txt')), {
    cause: 'changes-omitted',
    found: {
      type: 'IC',
      number: '2037',
      date: '11.03.2027',
      time: '08:35',
      origin: { eva: null, name: 'Oldenburg(Oldb)Hbf' },
      destination: { eva: null, name: '' },
    },
  });
});

test('each failure names its cause, and no date is guessed', () => {
  const causes = {
    'link-only': [caseText('paste-link-only.txt')],
    'no-connection': ['', 'See you at 10:00'],
    'no-date': ['', '31.02.2027', '15.01.9999', '15.01.2027 oder 16.01.2027', '15.01.'].flatMap(date =>
      ['[06.01.27, 10:15]', '[10:15, 06.01.2027]', 'Nicht am 02.02.2027:'].map(
        chat => `${chat} ${direct.replace('15.01.2027', date)}`
      )
    ),
    'ambiguous-date': [direct.replace('15.01.2027', '03/04/2027')],
    incomplete: [
      direct.slice(0, direct.indexOf('An 11')),
      direct.replace('08:28', '28:08'),
      direct.replace('ICE 598', 'ICE 0'),
      bare.slice(0, bare.indexOf('An 13')),
    ],
    'too-much-text': [direct.padEnd(MAX_CHARACTERS + 1)],
  };
  for (const [cause, texts] of Object.entries(causes)) {
    for (const text of texts) assert.equal(failureOf(text).cause, cause, text.slice(0, 200));
  }
});

const fragment = fc.oneof(
  fc.constantFrom(...cases('.txt').flatMap(({ name }) => caseText(name).split(/(?<=[\n,])/))),
  fc.constantFrom(' ', '\n', 'ab 1:00 ', 'an 2:00 ', 'nach ', ', Abfahrt 1:00 ', 'von ', '31.12.9999', '1.', '('),
  fc.string({ unit: 'binary', maxLength: 6 })
);

test('no text makes the parser throw, or gives a trip without stations', () => {
  const property = fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), parts => {
    const result = parsePaste(parts.join(''));
    assert.ok(isFailure(result) || result.plans.every(plan => plan.originName && plan.destName));
  });
  return checkProperty(property, 2000);
});

// A pattern that backtracks takes minutes at this length, so the runner's time limit is the check.
test('no text of the greatest length makes the parser run long', { timeout: 60_000 }, () => {
  const property = fc.property(fc.array(fragment, { minLength: 1, maxLength: 4 }), parts => {
    const result = parsePaste(''.padEnd(MAX_CHARACTERS, parts.join('')));
    assert.ok(!isFailure(result) || result.cause !== 'too-much-text');
  });
  return checkProperty(property, 60);
});
