import { DELAYED_TRAIN } from '@tjt/core/demo/fixtures';
import { editJourney } from '@tjt/core/journey/create';
import { SubscriptionRefusedError } from '@tjt/core/model/push-service';
import { UnreachableError } from '@tjt/core/model/train-data-api';
import { at } from '@tjt/core/testing/journeys';
import { servicesWithSubscription, servicesWithTrip } from '../../testing/alerts';
import { addDemoTrip, demoChoice } from '../../testing/services';
import { readSetting } from '../storage/settings-table';

const OFFLINE = new UnreachableError();

test('a phone that never switched notifications on contacts nobody', async () => {
  const { push, mirrors, inbox, store, id } = await servicesWithTrip();
  const calls = (['register', 'subscribe', 'unsubscribe', 'receive'] as const).map(name => jest.spyOn(push, name));
  await mirrors.reconcile();
  await inbox.collect();
  await store.remove(id);
  await mirrors.reconcile();
  for (const call of calls) expect(call).not.toHaveBeenCalled();
});

test('only the chosen trip is mirrored, again after an edit, and not for its note', async () => {
  const { services, push, mirrors, store, id } = await servicesWithSubscription();
  const subscribe = jest.spyOn(push, 'subscribe');
  await addDemoTrip(services, DELAYED_TRAIN, '2027-03-11');
  await services.notes.write(id, 'Seat 42');
  await mirrors.reconcile();
  expect(subscribe).not.toHaveBeenCalled();

  const choice = await demoChoice(DELAYED_TRAIN);
  await store.update(id, journey => editJourney(journey, choice));
  await mirrors.reconcile();
  expect(subscribe.mock.calls).toMatchObject([[{ id, trainNumber: '105' }]]);
  expect(JSON.stringify(subscribe.mock.calls)).not.toMatch(/note|Seat/);
});

test('a deletion made offline survives a kill, and leaves only an id on the phone', async () => {
  const { push, mirrors, store, database, id, reopen } = await servicesWithSubscription();
  jest.spyOn(push, 'unsubscribe').mockRejectedValueOnce(OFFLINE);
  await store.remove(id);
  await mirrors.reconcile();
  expect([push.subscriptions.size, await readSetting(database, 'mirrors')]).toEqual([1, { [id]: null }]);

  await (await reopen()).mirrors.reconcile();
  expect([push.subscriptions.size, await readSetting(database, 'mirrors')]).toEqual([0, {}]);
});

test('a mirror whose confirmation was lost is still erased on switching off', async () => {
  const { push, mirrors, id, reopen } = await servicesWithTrip();
  await push.register();
  const subscribe = push.subscribe.bind(push);
  jest.spyOn(push, 'subscribe').mockImplementationOnce(trip => subscribe(trip).then(() => Promise.reject(OFFLINE)));
  await mirrors.setNotify(id, true);
  await mirrors.reconcile();
  expect(push.subscriptions.size).toBe(1);

  await mirrors.setNotify(id, false);
  await (await reopen()).mirrors.reconcile();
  expect(push.subscriptions.size).toBe(0);
});

test('a server that has forgotten the id gets a new one and every trip again', async () => {
  const { services, push, mirrors, inbox, id } = await servicesWithSubscription();
  push.forget();
  await inbox.collect();
  expect([...push.subscriptions.keys()]).toEqual([id]);

  push.forget();
  await mirrors.setNotify(await addDemoTrip(services, DELAYED_TRAIN), true);
  await mirrors.reconcile();
  expect(push.subscriptions.size).toBe(2);
});

test('a refused trip is switched off, and the traveller is told why', async () => {
  const { push, mirrors, store, notifier, id } = await servicesWithTrip();
  jest.spyOn(push, 'subscribe').mockRejectedValue(new SubscriptionRefusedError('Too many trips'));
  await mirrors.setNotify(id, true);
  await mirrors.reconcile();
  expect(store.find(id)?.trip.notify).toBe(false);
  expect(notifier.show.mock.calls).toMatchObject([[{ body: 'Notifications are off. Too many trips' }]]);
});

test('a day after arrival the phone stops listening', async () => {
  let now = at('15:00');
  const { mirrors } = await servicesWithSubscription({ clock: () => now });
  now = at('42:00');
  await mirrors.reconcile();
  expect(mirrors.hasSubscriptions).toBe(false);
});

test('an event that could not be shown comes again, and one that was shown is not shown twice', async () => {
  const { push, notifier, inbox, reopen } = await servicesWithSubscription();
  push.runCycle();
  notifier.show.mockRejectedValueOnce(new Error('The system is busy'));
  expect(await inbox.collect()).toBe(false);
  expect(await inbox.collect()).toBe(true);
  const [[first], [second]] = notifier.show.mock.calls;
  expect(second).toEqual(first);

  const onEvent = jest.spyOn(push, 'onEvent');
  await reopen();
  await onEvent.mock.lastCall![0](first as never);
  expect(notifier.show).toHaveBeenCalledTimes(2);
});

test('a mirror left by an earlier install is erased, and its event is not shown', async () => {
  const { push, notifier, inbox, id } = await servicesWithSubscription();
  await push.subscribe({ ...push.subscriptions.get(id)!.trip, id: 'stray' });
  push.runCycle();
  await inbox.collect();
  expect(notifier.show.mock.calls).toMatchObject([[{ tripId: id }]]);
  expect([...push.subscriptions.keys()]).toEqual([id]);
});

test('a server that has lost a subscription but kept the id gets it again', async () => {
  const { push, inbox, id } = await servicesWithSubscription();
  push.subscriptions.clear();
  await inbox.collect();
  expect([...push.subscriptions.keys()]).toEqual([id]);
});

test('a deleted trip’s notifications are taken away', async () => {
  const { store, notifier, id } = await servicesWithSubscription();
  await store.remove(id);
  expect(notifier.dismiss.mock.calls).toEqual([[id]]);
});
