import { casePath, caseText } from '@tjt/core/import/testing/cases';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import type { Page } from 'playwright-core';
import { openApp, reopen } from './testing/preview.ts';
import {
  button,
  eventually,
  field,
  openTab,
  sheetClosed,
  slowLookups,
  stopChoice,
  visibleText,
} from './testing/steps.ts';

/** The passenger, the booking and seat references, the link's id, and any PDF. */
const PRIVATE = /Testfeld|000000000002|800000000456|TEST0002|6513270e|%PDF-1/;

const connection = (from: string, to: string) =>
  `Mi. 10.03.2027\nICE 105\nNach Basel SBB\nAb ${from}, Gleis 5\nAn ${to}, Gleis 3`;

async function openWatchedApp(t: TestContext) {
  const app = await openApp(t, { phone: { permissions: ['clipboard-read', 'clipboard-write'] } });
  const logs: string[] = [];
  app.context.on('console', message => logs.push(message.text()));

  const assertNothingPrivateIsLeft = async (kept: string) => {
    const stored = await everythingStored(app.page);
    const storage = await app.context.storageState({ indexedDB: true });
    assert.ok(stored.includes(kept), 'the search reaches the database');
    assert.equal(PRIVATE.exec(stored + JSON.stringify([storage, logs, app.requests]))?.[0], undefined);
  };
  return { ...app, assertNothingPrivateIsLeft };
}

/** The origin's private files, its caches and its session storage, as text. */
function everythingStored(page: Page) {
  return page.evaluate(async () => {
    const texts = [JSON.stringify(sessionStorage)];
    const readFolder = async (folder: FileSystemDirectoryHandle) => {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await readFolder(entry);
        else texts.push(entry.name, await (await entry.getFile()).text());
      }
    };
    await readFolder(await navigator.storage.getDirectory());
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) texts.push(request.url, await (await cache.match(request))!.text());
    }
    return texts.join('\n');
  });
}

async function choose(page: Page, way: string) {
  await button(page, 'Add trip').filter({ visible: true }).click();
  await button(page, way).click();
}

async function importPdf(page: Page, name: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), choose(page, 'Import PDF')]);
  assert.equal(await chooser.element().getAttribute('accept'), 'application/pdf');
  await chooser.setFiles(casePath(name));
}

async function paste(page: Page, text: string) {
  await choose(page, 'Paste connection');
  await field(page, 'Connection').fill(text);
  await button(page, 'Continue').click();
}

async function save(page: Page, label = 'Save') {
  await button(page, label).click();
  await sheetClosed(page);
}

const legCard = (page: Page, train: string) => page.getByRole('group', { name: train }).getByTestId('leg-summary');

async function valuesOf(page: Page, train: string) {
  const lines = (await legCard(page, train).innerText()).split('\n');
  return lines.filter(line => /\w/.test(line)).join('|');
}

async function assertTripCount(page: Page, count: number) {
  await openTab(page, 'Trips');
  await eventually(async () => assert.equal(await page.getByTestId('trip-row').count(), count));
}

test('acceptance check 2: a ticket PDF is reviewed and saved, and nothing else of it remains', async t => {
  const { page, assertNothingPrivateIsLeft } = await openWatchedApp(t);
  assert.equal(await page.evaluate(() => 'pdfjsLib' in globalThis), false, 'pdf.js waits for its first use');
  await importPdf(page, 'ticket-new-mixed.pdf');
  assert.equal(await valuesOf(page, 'ICE 722'), 'ICE 722|Thu 18 Feb|08:47|München Hbf|12:04|Frankfurt(Main)Hbf');
  assert.match(
    await valuesOf(page, 'IC 2374'),
    /^IC 2374\|Thu 18 Feb\|12:49\|Frankfurt\(Main\)Hbf\|.+\|Marburg\(Lahn\)$/
  );
  assert.equal(await page.getByRole('textbox').count(), 0);
  await visibleText(page, 'BRB RB58 (79512) · Bad Aibling to München Hbf Gl.5-10');
  await save(page, 'Save 2 trips');
  await visibleText(page.getByTestId('next-trip'), '12:04');

  await importPdf(page, 'ticket-new-mixed.pdf');
  await visibleText(page.getByRole('group', { name: 'ICE 722' }), 'Already in your trips');
  await save(page, 'Save 2 trips');
  await visibleText(page, 'Already in your trips');
  await assertTripCount(page, 2);
  await assertNothingPrivateIsLeft('Marburg(Lahn)');
});

test('acceptance check 3: a pasted connection fills the fields, which can be edited', async t => {
  const { page, assertNothingPrivateIsLeft } = await openWatchedApp(t);
  const copied = `Mara Testfeld: ${caseText('paste-app-de-direct.txt')}`;
  await page.evaluate(text => navigator.clipboard.writeText(text), copied);
  await choose(page, 'Paste connection');
  await button(page, 'Paste from clipboard').click();
  await eventually(async () => assert.equal(await field(page, 'Connection').inputValue(), copied));
  await button(page, 'Continue').click();
  await legCard(page, 'ICE 598').click();
  const fields = await page.getByRole('textbox').evaluateAll(inputs => inputs.map(input => input.value).join('|'));
  assert.equal(fields, 'ICE|598|15.01.2027|08:28|München Hbf|Mannheim Hbf');

  await field(page, 'Train type').fill('RE');
  await button(page, 'Save').click();
  await visibleText(page, 'Only long-distance trains are supported');
  await field(page, 'Train type').fill('ICE');
  await field(page, 'Date').fill('15.04.2027');
  await save(page);
  await visibleText(page.getByTestId('next-trip'), 'ICE 598 · Thu 15 Apr');
  await assertNothingPrivateIsLeft('Mannheim Hbf');
});

test('a ticket is read offline, and a leg can be left out', async t => {
  const { page, context } = await openApp(t);
  await reopen(page, () => context.setOffline(true));
  await importPdf(page, 'ticket-new-return.pdf');
  await page.getByRole('checkbox', { name: /ICE 941/ }).click();
  await save(page);
  await visibleText(page.getByTestId('next-trip'), 'Berlin to Hannover');
  await assertTripCount(page, 1);
});

test('a trip saved offline with shortened names finds its run later', async t => {
  const { page, context } = await openApp(t);
  await context.setOffline(true);
  await paste(page, connection('15:48 F-Flughafen Fernbf.', '17:53 Freiburg(Brsg)Hbf'));
  await visibleText(page, 'the route follows once you are online');
  await save(page);
  await context.setOffline(false);
  await visibleText(page.getByTestId('next-trip'), '+12');
});

test('a station that is not on the run is asked for', async t => {
  const { page } = await openApp(t);
  await paste(page, connection('14:44 Köln Messe/Deutz', '16:10 Mannheim Hbf'));
  await visibleText(page, 'It is not certain which stops');
  await button(page, 'Save').click();
  await visibleText(page, 'Choose your stops on ICE 105');
  await stopChoice(page, 'Köln Hbf').click();
  await stopChoice(page, 'Mannheim').click();
  await button(page, 'Save').click();
  await visibleText(page, 'ICE 105 leaves Köln Hbf at 14:50, not at 14:44.');
  await save(page, 'Use the timetable');
  await visibleText(page.getByTestId('next-trip'), 'Köln to Mannheim');
});

test('a trip saved offline with a station that is not on the run asks for its stops later', async t => {
  const { page, context } = await openApp(t, { phone: { permissions: ['notifications'] } });
  await context.setOffline(true);
  await paste(page, connection('14:44 Köln Messe/Deutz', '16:19 Mannheim Hbf'));
  await save(page);
  await context.setOffline(false);
  await visibleText(page, 'your stops need choosing');
  await page.getByTestId('next-trip').click();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await visibleText(page, 'Notifications start once the run and your stops are known');
  await button(page, 'Choose stops').click();
  await stopChoice(page, 'Köln Hbf').click();
  await stopChoice(page, 'Mannheim').click();
  await button(page, 'Save').click();
  await button(page, 'Use the timetable').click();
  await visibleText(page.getByTestId('board'), '+12');
});

test("a time that is not the timetable's is asked about, however late the run arrives", async t => {
  const { page, context } = await openApp(t, { phone: { permissions: ['notifications'] } });
  const alerts = page.getByRole('switch', { name: 'Notifications' });
  await slowLookups(page);
  await paste(page, connection('15:20 Köln Hbf', '16:19 Mannheim Hbf'));
  await button(page, 'Save').click();
  await button(page, 'Keep mine').waitFor();
  await visibleText(page, 'ICE 105 leaves Köln Hbf at 14:50, not at 15:20.');
  await save(page, 'Keep mine');
  await visibleText(page.getByTestId('next-trip'), '15:20');
  await visibleText(page, 'Your own times');

  await paste(page, connection('16:00 Mannheim Hbf', '16:50 Karlsruhe Hbf'));
  await page.getByTestId('punctuality-line').waitFor();
  assert.equal(await alerts.isChecked(), false);
  await alerts.click();
  await button(page, 'Save').click();
  await save(page, 'Use the timetable');
  await visibleText(page.getByTestId('next-trip'), '16:39');
  await page.getByTestId('next-trip').click();
  assert.equal(await alerts.isChecked(), true);
  await save(page, 'Close');

  await context.unrouteAll({ behavior: 'wait' });
  await context.setOffline(true);
  await paste(page, connection('19:00 Karlsruhe Hbf', '20:00 Basel SBB').replace('ICE 105', 'ICE 107'));
  await save(page);
  await context.setOffline(false);
  await openTab(page, 'Trips');
  await visibleText(page.getByTestId('trip-row').filter({ hasText: '19:00' }), 'The timetable has other times');
});

test('a failure names its cause, and leads to the manual form with what was found', async t => {
  const { page } = await openApp(t);
  for (const [name, message] of [
    ['ticket-image-only.pdf', 'a scan or a picture with no text'],
    ['ticket-new-regional-only.pdf', 'Only long-distance trains are supported'],
  ]) {
    await importPdf(page, name);
    await visibleText(page, message);
    await button(page, 'Close').click();
    await sheetClosed(page);
  }

  await paste(
    page,
    caseText('paste-web-de-with-change.txt')
      .replace('IC 2037', 'ICE 105')
      .replace(/Oldenburg\S+Hbf/, 'Köln Hbf')
  );
  await visibleText(page, 'Could not read this connection');
  await visibleText(page, 'omits the changes');
  await button(page, 'Enter manually').click();
  assert.equal(await field(page, 'Date').inputValue(), '11.03.2027');
  await page.getByRole('radio', { name: 'Origin: Köln Hbf' }).waitFor();
  await page.getByTestId('punctuality').waitFor();
});
