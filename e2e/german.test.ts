import assert from 'node:assert/strict';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { casePath } from '@tjt/core/import/testing/cases';
import { messagesOf } from '@tjt/core/testing/messages';
import { de } from '@tjt/core/text/de';
import { en } from '@tjt/core/text/en';
import type { Locator, Page } from 'playwright-core';
import { clippedText, hasPhoneLikeFont } from './testing/clipped-text.ts';
import { dragBy, restingTop } from './testing/drag.ts';
import { allText, foreignWords } from './testing/german-words.ts';
import { openApp } from './testing/preview.ts';
import { button, eventually, field, sheetClosed, stopChoice, visibleText } from './testing/steps.ts';

/** The second train does not stop at Bingen today, and the timetable has it a minute later. */
const CONNECTION = `Mi. 10.03.2027
EC 8
Nach Köln Hbf
Ab 13:40 Stuttgart Hbf
An 15:37 Bingen(Rhein) Hbf
IC 2013
Nach Stuttgart Hbf
Ab 16:05 Bingen(Rhein) Hbf
An 17:21 Heidelberg Hbf`;

/** Saves each screenful of the uppermost list. */
async function savePictures(page: Page, file: string) {
  const scrollTo = (screenful: number) =>
    page.evaluate(screenful => {
      const lists = [...document.querySelectorAll('div')].filter(
        list => /auto|scroll/.test(getComputedStyle(list).overflowY) && !list.closest('[aria-hidden=true]')
      );
      const list = document.querySelector('[role=alertdialog]') ? null : lists.at(-1);
      if (!list) return false;
      list.scrollTop = screenful * (list.clientHeight - 20);
      return list.scrollTop + list.clientHeight < list.scrollHeight - 30;
    }, screenful);
  for (let screenful = 0, hasMore = true; hasMore && screenful < 8; screenful++) {
    hasMore = await scrollTo(screenful);
    await page.waitForTimeout(screenful ? 150 : 600);
    await page.screenshot({ path: `${file}-${screenful}.png` });
  }
  await scrollTo(0);
}

/** Nearest to a sheet's lowest rest, at either text size. */
const PUSHED_DOWN_TOP = 390;

async function pushDown(page: Page, sheet: Locator) {
  await dragBy(page, sheet, PUSHED_DOWN_TOP - (await restingTop(sheet)));
}

/** A German phone of the smallest size. `shows` waits for a text, and then checks all that is on the screen. */
async function openGermanApp(t: TestContext, fontScale: number) {
  const phone = { locale: 'de-DE', viewport: { width: 320, height: 568 }, permissions: ['notifications'] };
  const app = await openApp(t, { phone, fontScale, env: { TJT_ALERT_INTERVAL: '0.5' } });
  const { page } = app;
  const checksLayout = await hasPhoneLikeFont(page);
  if (!checksLayout)
    t.diagnostic('Clipping is not checked, since the font is wider than a phone’s. Install Liberation Sans.');
  const faults: string[] = [];
  t.after(() => assert.deepEqual(faults, []));

  let step = 10;
  async function shows(text: string | RegExp | Locator, page = app.page) {
    await (typeof text === 'object' && 'waitFor' in text ? text.waitFor() : visibleText(page, text));
    const name = `${fontScale}-${step++}`;
    if (process.env.SCREENSHOTS) await savePictures(page, path.join(process.env.SCREENSHOTS, name));
    const note = (found: string[]) => faults.push(...found.map(fault => `${name} (${text}): ${fault}`));
    note(foreignWords(await allText(page)));
    // A sheet may still be sliding in.
    const fits = async () => assert.deepEqual(await clippedText(page), []);
    if (checksLayout) await eventually(fits, 10_000).catch(error => note(error.actual ?? [error]));
  }

  const tap = (name: string | RegExp) => button(page, name).filter({ visible: true }).last().click();
  async function tapToClose(name: string | RegExp) {
    await tap(name);
    await sheetClosed(page);
  }
  return { ...app, shows, tap, tapToClose };
}

test('the check for English finds every English message, and English that is in no catalogue', () => {
  const german = new Map(messagesOf(de));
  const unnoticed = messagesOf(en).filter(([key, text]) => text !== german.get(key) && foreignWords(text).length === 0);
  // These have no word that German lacks.
  assert.deepEqual(
    unnoticed.map(([key]) => key),
    [
      'form.importPdfHint',
      'form.spokenDateFormat',
      'punctuality.decimal',
      'time.date',
      'time.minutes',
      'time.hours',
      'time.hoursAndMinutes',
      'trip.countdown.minutesUnit',
      'trip.progress.distance',
    ]
  );
  assert.deepEqual(foreignWords('Bottom sheet handle · ICE 105 nach Köln Hbf'), ['bottom', 'sheet', 'handle']);
});

for (const fontScale of [1, 2]) {
  test(`a day of trips is all German and fits 320 pt, at ${fontScale} times the text size`, async t => {
    const { page, context, server, shows, tap, tapToClose } = await openGermanApp(t, fontScale);
    const openTab = (name: string) => page.getByRole('tab', { name }).click();
    const intro = page.getByText('Füge einen Zug hinzu');
    assert.equal(await intro.evaluate(text => getComputedStyle(text).fontSize), `${16 * fontScale}px`);
    await shows('Demo mit Umstieg');
    await openTab('Reisen');
    await shows('Hier stehen die Reisen');
    await openTab('Karte');
    await tap('Meinen Standort zeigen');
    await shows('Kein Zugriff auf deinen Standort');

    // By hand, with mistakes.
    await tap('Reise hinzufügen');
    await shows('PDF importieren');
    await tap('Selbst eingeben');
    await field(page, 'Zugart').fill('RE');
    await tap('Speichern');
    await shows('Nur Fernzüge werden unterstützt');
    await field(page, 'Zugart').fill('ICE');
    await field(page, 'Zugnummer').fill('9999');
    await tap('Kalender');
    await shows('März 2027');
    await tap('Heute Mittwoch, 10. März 2027 ausgewählt');
    await tap('Zug suchen');
    await shows('Zug nicht gefunden');
    await tap('Schließen');
    await shows('Eingaben verwerfen?');
    await tap('Weiter bearbeiten');
    await field(page, 'Zugart').fill('EC');
    await field(page, 'Zugnummer').fill('8');
    await tap('Zug suchen');
    await stopChoice(page, 'Stuttgart').click();
    await shows('Wo steigst du aus?');
    await stopChoice(page, 'Köln').click();
    await tapToClose('Speichern');
    await shows(/noch \d+\skm/);
    assert.match(await eventually(async () => (await allText(page)).match(/^Demodaten · Stand.*/m)![0]), /15:0\d/);

    // The detail, and an alert.
    await page.getByTestId('next-trip').click();
    await visibleText(page.getByTestId('train-message'), 'Signalstörung');
    await page.evaluate(() => {
      window.Notification = class extends Notification {
        constructor(title: string, options: NotificationOptions) {
          super(title, options);
          sessionStorage.setItem('alert', `${title}: ${options.body}`);
        }
      };
    });
    await page.getByRole('switch', { name: 'Mitteilungen' }).click();
    await eventually(async () =>
      assert.match(
        (await page.evaluate(() => sessionStorage.getItem('alert'))) ?? '',
        /^EC 8 nach Köln \(Demodaten\): Jetzt 25 Min\. später\. Ankunft in Köln Hbf um \d\d:\d\d$/
      )
    );
    await shows('Signalstörung');
    await tap('Ansicht vergrößern');
    await shows(/Im Schnitt \d+(,\d)? Min/);
    await tap('Löschen');
    await shows('EC 8 löschen?');
    await tapToClose('Reise löschen');

    // A pasted connection, after one that cannot be read.
    await tap('Reise hinzufügen');
    await tap('Verbindung einfügen');
    await field(page, 'Verbindung').fill('https://bahn.de');
    await shows('Kopierten Text einfügen');
    await tap('Weiter');
    await shows('Verbindung nicht lesbar');
    await tap('Zurück');
    await field(page, 'Verbindung').fill(CONNECTION);
    await tap('Weiter');
    await visibleText(page, 'nicht um 16:05');
    await tap('2 Reisen speichern');
    await shows('Meine Zeiten behalten');
    await tapToClose('Fahrplan übernehmen');
    await shows('IC 2013 fährt nicht ab Bingen');
    await pushDown(page, page.getByTestId('home-sheet'));
    await shows(page.getByTestId('trip-line'));
    await openTab('Reisen');
    await shows('Endet in Mannheim');
    await tap('Details zu IC 2013');
    await shows('Fällt aus');
    await pushDown(page, button(page, 'Ansicht vergrößern'));
    await shows(page.getByRole('dialog').getByTestId('trip-line'));
    await tap('Ansicht vergrößern');
    await page.getByRole('dialog').getByTestId('trip-line').waitFor({ state: 'detached' });
    await tap('Ansicht vergrößern');
    await shows('Hält nicht in Bingen');
    await tap('Bearbeiten');
    await shows('Reise bearbeiten');
    await tap('Zurück');
    await tapToClose('Schließen');

    // A ticket, for trains that the demo does not have.
    await tap('Reise hinzufügen');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('PDF importieren')]);
    await chooser.setFiles(casePath('ticket-new-direct.pdf'));
    await shows('Zug nicht gefunden');
    await tapToClose('Speichern');
    await shows('Frühere Reise');

    await tap('Über die App');
    await shows('OpenStreetMap-Mitwirkende');
    await tapToClose('Schließen');

    const secondTab = await context.newPage();
    await secondTab.goto(server.url);
    await shows('In einem anderen Tab geöffnet', secondTab);
    await secondTab.close();

    await tap('Zurück zur nächsten Reise');
    await context.setOffline(true);
    await shows('Offline – Stand 15:0');

    // The countdown's capitals stand in for any fault in drawing a trip.
    await page.evaluate(() => {
      const { toUpperCase } = String.prototype;
      // eslint-disable-next-line no-extend-native
      String.prototype.toUpperCase = function () {
        if (this.includes('bis Ankunft')) throw new Error('A fault');
        return toUpperCase.call(this);
      };
    });
    await page.clock.fastForward('01:00');
    await shows('Etwas ist schiefgelaufen');
  });
}
