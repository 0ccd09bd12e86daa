import { mirrorOf } from '@tjt/core/alerts/mirror';
import { NotRegisteredError, SubscriptionRefusedError } from '@tjt/core/model/push-service';
import { NoDataError } from '@tjt/core/model/train-data-api';
import { journeyOf } from '@tjt/core/testing/journeys';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import { createHttpPush } from './http-push';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 7,
  getItemAsync: jest.fn(async () => 'secret'),
  setItemAsync: jest.fn(),
}));

const trip = mirrorOf(journeyOf());
const push = createHttpPush('http://server.test/');

function answer(status: number, body: object) {
  const fetch = jest.fn(async () => ({ status, ok: status < 300, json: async () => body }) as Response);
  globalThis.fetch = fetch;
  return fetch;
}

test('the id is kept where a locked phone can read it and no backup can', async () => {
  answer(201, { anonId: 'new' });
  await push.register();
  const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  expect(setItemAsync).toHaveBeenCalledWith('anonymous-id', 'new', options);
});

test('without an id, nothing is sent', async () => {
  const fetch = answer(200, {});
  jest.mocked(getItemAsync).mockResolvedValueOnce(null);
  await expect(push.subscribe(trip)).rejects.toBeInstanceOf(NotRegisteredError);
  expect(fetch).not.toHaveBeenCalled();
});

test('only 401 asks for a new id, and only 400 and 409 are final', async () => {
  const failures = [];
  for (const status of [401, 400, 409, 404, 429, 503]) {
    answer(status, { error: 'Why' });
    failures.push(await push.subscribe(trip).catch(error => error.constructor));
  }
  expect(failures).toEqual([
    NotRegisteredError,
    SubscriptionRefusedError,
    SubscriptionRefusedError,
    Error,
    NoDataError,
    NoDataError,
  ]);
});

test('an erasure counts as done only if the server confirms it or does not know the id', async () => {
  answer(401, { error: 'Unknown' });
  await expect(push.unsubscribe(trip.id)).resolves.toBeUndefined();
  for (const status of [200, 401, 404]) {
    answer(status, { hotspot: 'Sign in' });
    await expect(push.unsubscribe(trip.id)).rejects.toThrow();
  }
});
