import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const forbidImports = (group, message) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ group, message, allowTypeImports: true }] }],
});

/** The app's folders from the top. Each may import only those below it. */
const LAYERS = ['screens', 'components', 'hooks', 'widgets', 'context', 'services', 'utils', 'constants'];

const mobile = folder => `${import.meta.dirname}/apps/mobile/${folder}`;
const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map(above => ({
    target: mobile(layer),
    from: mobile(above),
    // The map's hooks drive its parts.
    except: layer === 'hooks' && above === 'components' ? ['./map'] : [],
    message: `${layer}/ lies below ${above}/.`,
  }))
);

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{ios,android}/', 'data/', 'test-results/']),
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // The type checker does these, and knows the platform suffixes and package exports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['packages/core/**'],
    ignores: tests,
    rules: forbidImports(['node:*', 'react*', 'expo*', '@tjt/*'], 'Core knows nothing of React, Expo or Node.'),
  },
  {
    files: ['apps/mobile/**'],
    ignores: tests,
    rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] },
  },
  {
    files: ['apps/mobile/{screens,components}/**'],
    ignores: tests,
    rules: {
      ...forbidImports(['expo-sqlite', '**/services/**', '**/widgets/**'], 'Screens reach services through hooks.'),
      'no-restricted-globals': ['error', { name: 'fetch', message: 'Screens reach the network through hooks.' }],
    },
  },
  {
    files: ['apps/mobile/**', 'packages/core/**'],
    ignores: [...tests, 'packages/core/time/clock.ts'],
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Ask the injected clock.' }],
    },
  },
]);
