import { NoDataError, OutsideTimetableError, UnreachableError } from '@tjt/core/model/train-data-api';
import { plannedReading } from '@tjt/core/status/stopovers';
import { delayed, runOf } from '@tjt/core/testing/journeys';
import { createHttpTrainData } from './http-train-data';

const api = createHttpTrainData('http://127.0.0.1:1/');

function answer(status: number, body: unknown = {}, headers = {}) {
  const response = { status, ok: status < 300, headers: new Headers(headers), json: async () => body };
  return (globalThis.fetch = jest.fn(async () => response) as jest.Mock);
}

test('a look-up names the train and the date, and nothing else', async () => {
  const fetch = answer(200, { demo: false, runs: [runOf()] });
  expect(await api.lookupRun('ICE', '70', '2027-03-10')).toEqual([runOf()]);
  expect(fetch).toHaveBeenCalledWith('http://127.0.0.1:1/v1/runs?type=ICE&number=70&date=2027-03-10', {
    credentials: 'omit',
    headers: { 'accept-language': 'en' },
    signal: expect.anything(),
  });
});

test('stops that have not changed are not fetched again, while their age is', async () => {
  const replyAt = (now: string) => ({ ...plannedReading(runOf(), Date.parse(now)), now });
  const [first, second] = [replyAt('2027-03-10T12:00:00.000Z'), replyAt('2027-03-10T12:00:30.000Z')];
  const late = { ...second, stopovers: delayed(second.stopovers, 12) };
  async function ask(runId: string, body: object, tag: string) {
    const fetch = answer(200, body, { 'stopovers-tag': tag });
    return [await api.getLive(runId), fetch.mock.calls[0][1].headers['stopovers-tag']];
  }

  expect(await ask('one', first, 'a')).toEqual([first, undefined]);
  expect(await ask('one', { ...second, stopovers: undefined }, 'a')).toEqual([second, 'a']);
  expect(await ask('one', late, 'b')).toEqual([late, 'a']);
  expect(await ask('one', { ...late, stopovers: undefined }, 'b')).toEqual([late, 'b']);
  await expect(ask('other', { ...late, stopovers: undefined }, 'b')).rejects.toThrow('no stops');
});

test.each([400, 404, 429])('%i is not found, and is not tried again', async status => {
  const fetch = answer(status);
  expect(await api.getLive('a/b')).toBeNull();
  expect(fetch.mock.calls.map(([url]) => url)).toEqual(['http://127.0.0.1:1/v1/runs/a%2Fb/live']);
});

test('a 503 or a reply of the wrong shape is a failure', async () => {
  answer(503);
  await expect(api.getShape('run')).rejects.toThrow('503');
  answer(200, { segments: 'none' });
  await expect(api.getShape('run')).rejects.toThrow('segments');
});

test('a reply that stalls is given up after 10 s', async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async (_, { signal }) => ({
    status: 200,
    ok: true,
    json: () => new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('aborted')))),
  })) as jest.Mock;
  const failed = jest.fn();
  api.getLive('run').catch(failed);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalled();
  jest.useRealTimers();
});

test('only a server that cannot be reached is unreachable', async () => {
  answer(503, { error: 'The live source has not answered yet' });
  await expect(api.getLive('run')).rejects.toBeInstanceOf(NoDataError);
  answer(404, { error: 'Too far ahead', reason: 'outsideTimetable' });
  await expect(api.lookupRun('ICE', '70', '2031-01-01')).rejects.toBeInstanceOf(OutsideTimetableError);
  answer(500, { error: 'A fault' });
  await expect(api.getLive('run')).rejects.not.toBeInstanceOf(UnreachableError);

  const hotspotPage = { status: 200, ok: true, json: () => Promise.reject(new SyntaxError('Unexpected <')) };
  for (const fetch of [async () => hotspotPage, () => Promise.reject(new TypeError('Network request failed'))]) {
    globalThis.fetch = fetch as jest.Mock;
    await expect(api.getLive('run')).rejects.toBeInstanceOf(UnreachableError);
  }
});
