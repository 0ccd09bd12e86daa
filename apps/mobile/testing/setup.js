jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: path => `tjt://${path}` }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The sheet library passes dependency lists that only the web needs, and looks for native views that jest has not.
const SHEET_WARNINGS = /Dependencies should only be used on the web|find the scrollable node handle id/;
const warn = console.warn;
console.warn = (...args) => SHEET_WARNINGS.test(String(args[0])) || warn(...args);

// react-query forgets an unused answer after five minutes, and those timers would keep jest running.
const inBackground = start => (callback, delay) => {
  const timer = globalThis[start](callback, delay);
  timer.unref?.();
  return timer;
};
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: inBackground('setTimeout'),
  setInterval: inBackground('setInterval'),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});
