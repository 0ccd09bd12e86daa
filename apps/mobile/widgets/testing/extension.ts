import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

const LIBRARY = path.dirname(require.resolve('expo-widgets/package.json'));

/** What the extension's Metro config puts in place of React and Expo. */
const STUBS = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react/jsx-dev-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};
const EMPTIED = [
  'react-native-worklets',
  'react-native-reanimated',
  'react-native/Libraries/Components/TextInput/TextInputState',
];

/** Loads the extension's own runtime, and returns the globals that it offers to layouts. */
function loadRuntime() {
  const before = { ...globalThis };
  jest.resetModules();
  for (const [name, stub] of Object.entries(STUBS))
    jest.doMock(name, () => jest.requireActual(`${LIBRARY}/bundle/${stub}`));
  for (const name of EMPTIED) jest.doMock(name, () => ({}));
  jest.requireActual(`${LIBRARY}/bundle/index`);
  return Object.fromEntries(Object.entries(globalThis).filter(([name, value]) => before[name] !== value));
}

const runtime = loadRuntime();
const renderer = readFileSync(`${LIBRARY}/ios/Widgets/ViewRenderer.swift`, 'utf8');

/** Runs a serialised layout as the extension does: apart from the app, with only the runtime's globals. */
export function evaluateLayout(layout: string, props: object, environment: object) {
  globalThis.__expoWidgetLayout = runInNewContext(`(${layout})`, { ...runtime });
  return globalThis.__expoWidgetRender(props, environment);
}

/** The texts of a view tree. Throws at a view that the extension cannot draw. */
export function textsOf(node): string[] {
  if (!node) return [];
  if (Array.isArray(node)) return node.flatMap(textsOf);
  if (!renderer.includes(`case "${node.type}":`)) throw new Error(`The extension cannot draw ${node.type}`);
  return node.props.text ? [node.props.text] : textsOf(node.props.children);
}
