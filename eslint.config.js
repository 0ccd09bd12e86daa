import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import i18next from 'eslint-plugin-i18next';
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

/** Props that are shown or spoken, and props that hold more JSX. */
const TEXT_PROPS =
  /(label|title|hint|placeholder|text|message|caption|error|description|aria-valuetext)$|^(render|accessory|fallback)|Component$/i;
const TEXT_KEYS = '/(^|[a-z])(label|title|hint|placeholder|text|message|body)$/i';
/** A word with a capital, or two words. */
const PROSE = '/^[ (·,]*[A-ZÄÖÜ][a-zäöüß]+($|[ .,:!?…])|[a-z]{2} [a-z]{2}/';
const LETTERS = '/[a-z]{2}/i';
const USE_THE_CATALOGUE = 'Text for travellers belongs in packages/core/text';

const stringLike = pattern => `:matches(Literal[value=${pattern}][raw=/^['"]/], TemplateElement[value.raw=${pattern}])`;
const NOT_FOR_TRAVELLERS = [
  // The tabs' route names.
  '[value=/^(Map|Trips)$/]',
  'CallExpression[callee.name="t"] > TemplateLiteral > *',
  'NewExpression[callee.name=/Error$/] *',
  'CallExpression[callee.object.name="logger"] *',
  'ExpressionStatement[directive] > *',
  'CallExpression[callee.property.name=/^(on|startsWith)$/] > *',
  'TSLiteralType > *',
  'BinaryExpression[operator=/==/] > *',
].join();
const bareStrings = [
  `${stringLike(PROSE)}:not(${NOT_FOR_TRAVELLERS})`,
  `Property[key.name=${TEXT_KEYS}] > ${stringLike('/^[a-z]{2,}$/i')}.value`,
  `CallExpression[callee.name="showToast"] > ${stringLike(LETTERS)}`,
].map(selector => ({ selector, message: `${USE_THE_CATALOGUE}.` }));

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
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // React Compiler silently leaves out a function with syntax that it does not support yet.
      'react-hooks/todo': 'error',
    },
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
    files: [
      `apps/mobile/{${LAYERS.slice(0, 5)}}/**`,
      'packages/core/{wording,glance}/**',
      'packages/core/*/wording.ts',
    ],
    ignores: tests,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': { include: [TEXT_PROPS] },
          callees: { exclude: ['t', 'map', 'line'] },
          words: { exclude: [/^\P{L}*$/u] },
          message: USE_THE_CATALOGUE,
        },
      ],
      'no-restricted-syntax': ['error', ...bareStrings],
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
