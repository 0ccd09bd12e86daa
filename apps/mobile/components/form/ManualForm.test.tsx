import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { choiceOf } from '@tjt/core/journey/create';
import { OutsideTimetableError } from '@tjt/core/model/train-data-api';
import { at, plannedStops, runOf } from '@tjt/core/testing/journeys';
import { App } from '../../App';
import { openSheet, removeSheet, useOverlays } from '../../context/overlays';
import { testServices } from '../../testing/services';

configure({ asyncUtilTimeout: 30_000 });
jest.mock('../map/JourneyMap', () => ({ JourneyMap: () => null }));

const otherRun = runOf(
  plannedStops().map(stop => ({ ...stop, canBoard: stop.name !== 'Mannheim Hbf' })),
  { id: 'other', trainNumber: '72' }
);

/** Opens the form that replaces a saved Mannheim to Fulda, and enters the other train. */
async function enterOtherTrain(lookupRun: () => Promise<(typeof otherRun)[]>) {
  removeSheet();
  const services = await testServices({ clock: () => at('09:00') });
  jest
    .spyOn(services.api, 'lookupRun')
    .mockImplementation(async (_, number) => (number === '72' ? lookupRun() : [runOf()]));
  const [{ id }] = await services.store.add([choiceOf({ run: runOf(), from: 1, to: 3 })], 'manual');
  await render(<App openServices={async () => services} />);
  await screen.findAllByText(/ICE 70/);
  await act(async () => openSheet({ kind: 'add', replaces: id }));
  await fireEvent.changeText(screen.getByLabelText('Train number'), '72');
  return () => services.store.all.map(({ trip }) => [trip.trainNumber, trip.originName, trip.destName]);
}

test('another train replaces the trip, and a stop without boarding is taken only after asking', async () => {
  const trips = await enterOtherTrain(async () => [otherRun]);
  await fireEvent.press(screen.getByText('Save'));
  await screen.findByText('The timetable lets nobody board this train at Mannheim Hbf.');

  for (const isConfirmed of [false, true]) {
    expect(screen.getByLabelText('Origin: Tap a stop')).toBeTruthy();
    void fireEvent.press(await screen.findByText('No boarding'));
    await waitFor(() => expect(useOverlays.getState().question?.message).toMatch(/nobody board/));
    await act(async () => useOverlays.getState().question!.answer(isConfirmed));
  }
  await fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(trips()).toEqual([['72', 'Mannheim Hbf', 'Fulda']]));
});

test('a date outside the timetable is not called offline', async () => {
  await enterOtherTrain(() => Promise.reject(new OutsideTimetableError()));
  await fireEvent.press(screen.getByText('Look up run'));
  await screen.findByText(/The timetable does not cover this date. You can still save/);
});

test('leaving the form calls off a save that waits for the server', async () => {
  const reply = Promise.withResolvers<(typeof otherRun)[]>();
  const trips = await enterOtherTrain(() => reply.promise);
  await fireEvent.press(screen.getByText('Save'));
  await act(async () => removeSheet());
  await act(async () => reply.resolve([]));
  expect(trips()).toEqual([['70', 'Mannheim Hbf', 'Fulda']]);
});
