import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { useReloadOnLanguageChange } from './useReloadOnLanguageChange';

const mockPhone = { languageTag: 'en-GB', isForeground: true };
jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  useLocales: () => [{ ...mockPhone }],
}));
jest.mock('./useIsForeground', () => ({ useIsForeground: () => mockPhone.isForeground }));
jest.mock('../../services/logger', () => ({}));

test('the app starts again once it is in front on a phone that has changed to its other language', async () => {
  const { rerender } = await renderHook(useReloadOnLanguageChange);
  async function reloadsAfter(change: Partial<typeof mockPhone>) {
    Object.assign(mockPhone, change);
    await rerender(undefined);
    return jest.mocked(reloadAppAsync).mock.calls.length;
  }
  expect(await reloadsAfter({ languageTag: 'fr-FR' })).toBe(0);
  expect(await reloadsAfter({ languageTag: 'de-AT', isForeground: false })).toBe(0);
  expect(await reloadsAfter({ isForeground: true })).toBe(1);
});
