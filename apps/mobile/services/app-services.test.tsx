import { render, screen } from '@testing-library/react-native';
import { App } from '../App';

jest.mock('react-native-maps', () => jest.requireActual('../testing/native-map'));
jest.mock('../constants/server', () => ({ API_URL: 'http://trains.example.org', IS_API_URL_USABLE: false }));

function isUsable(url: string, isDevelopment: boolean) {
  const development = jest.replaceProperty(globalThis as any, '__DEV__', isDevelopment);
  process.env.EXPO_PUBLIC_API_URL = url;
  let result;
  jest.isolateModules(() => (result = jest.requireActual('../constants/server').IS_API_URL_USABLE));
  development.restore();
  return result;
}

test('a release build needs an HTTPS address, and a development build does not', () => {
  const urls = ['https://trains.example.org', 'http://trains.example.org', '', 'trains.example.org'];
  expect(urls.map(url => isUsable(url, false))).toEqual([true, false, false, false]);
  expect(urls.map(url => isUsable(url, true))).toEqual([true, true, true, false]);
});

test('with an unusable address the app names the setting, and does not pass for offline', async () => {
  await render(<App />);
  expect(await screen.findByText(/EXPO_PUBLIC_API_URL="http:\/\/trains.example.org"\. .*https:/)).toBeTruthy();
});
