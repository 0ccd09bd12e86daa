import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DELAYED_TRAIN, MISSING_TRAIN, NO_LIVE_DATA_TRAIN } from '@tjt/core/demo/fixtures';
import { openApp, reopen } from './testing/preview.ts';
import { addTrip, button, eventually, field, openManualForm, visibleText } from './testing/steps.ts';

test('acceptance check 9: a train that is missing from the data shows the empty state', async t => {
  const { page } = await openApp(t);
  await addTrip(page, NO_LIVE_DATA_TRAIN);
  await page.getByTestId('next-trip').click();
  const card = page.getByTestId('punctuality');
  await visibleText(card, 'No history for FLX 1236');
  assert.equal(await card.getByRole('img').count(), 0);
});

test('the form shows the card as soon as type and number are valid, also on a small phone', async t => {
  const { page } = await openApp(t, { phone: { viewport: { width: 320, height: 568 } } });
  const card = page.getByTestId('punctuality');
  await openManualForm(page);
  await field(page, 'Train type').fill('ICE');
  assert.equal(await card.count(), 0);

  await field(page, 'Train number').fill(DELAYED_TRAIN.trainNumber);
  for (const text of ['Often late', '55 % on time', '9 min late on average', 'Trend flat', 'Demo data'])
    await visibleText(card, text);
  await visibleText(card, /^History of \d+ arrivals in Dec 2026 to Feb 2027, not a forecast\. On time means under 6/);
  await card.getByRole('img', { name: /Feb 2027: 8\.8$/ }).waitFor();
  await eventually(async () => {
    const [trend, save] = [await card.getByText('Trend flat').boundingBox(), await button(page, 'Save').boundingBox()];
    assert.ok(trend!.y + trend!.height < save!.y, 'the figures show without scrolling');
  });

  await field(page, 'Train number').fill(MISSING_TRAIN.trainNumber);
  await visibleText(card, 'No history for ICE 9999');
});

test("a saved trip's history shows after reopening offline", async t => {
  const { page, context } = await openApp(t);
  await addTrip(page, DELAYED_TRAIN);
  await page.getByTestId('next-trip').click();
  await visibleText(page, /usually \+\d+/);

  await reopen(page, () => context.setOffline(true));
  await visibleText(page, /^Offline/);
  await page.getByTestId('next-trip').click();
  await visibleText(page, /usually \+\d+/);
  await visibleText(page.getByTestId('punctuality'), 'Often late');
});
