const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const globals = require('globals');

// A layer may import itself and the layers after it.
const APP_LAYERS = [
  'bootstrap',
  'features',
  'components',
  'sync',
  'stores',
  'db',
  'services',
  'core',
  'domain',
];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-maps',
  'expo-*',
  '!expo-router',
  '!expo-image',
  '!expo-font',
  '!expo-status-bar',
];

// Node, Chromium and TypeScript have these built-ins. Hermes 250829098 (React Native 0.86) does not.
const HERMES_MESSAGE = 'Hermes lacks this built-in, so it would throw on a phone.';
const UNSUPPORTED_GLOBALS = ['Buffer', 'crypto', 'FinalizationRegistry', 'Iterator'];
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { property: 'toBase64' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
const UNSUPPORTED_SYNTAX = [
  // An iterator helper, such as `map.values().filter()`. `Object.values` takes an argument.
  'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
  'MemberExpression[property.name!="next"] > CallExpression.object[callee.property.name="matchAll"]',
];

const FEATURE_INDEX = { type: 'features', internalPath: 'index.ts' };

function listTargets(layers) {
  return layers.map((type) => ({ to: type === 'features' ? FEATURE_INDEX : { type } }));
}

function restrictImports(group, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] };
}

function restrictOnHermes(restrictions) {
  return ['error', ...restrictions.map((entry) => ({ ...entry, message: HERMES_MESSAGE }))];
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      // TypeScript reports these, and the rules would parse every dependency to do the same.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['__tests__/**'],
    languageOptions: { globals: globals.jest },
    // A `jest.mock` factory can only load a module with `require`.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,src,server}/**/*.{ts,tsx}'],
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        { type: 'dev', pattern: 'dev/**', mode: 'full' },
        { type: 'server', pattern: 'server/**', mode: 'full' },
        { type: 'app', pattern: 'app/**', mode: 'full' },
        { type: 'device', pattern: 'src/services/device' },
        { type: 'features', pattern: 'src/features/*' },
        ...APP_LAYERS.filter((type) => type !== 'features').map((type) => ({
          type,
          pattern: `src/${type}`,
        })),
      ],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          rules: [
            { from: { type: 'app' }, allow: listTargets(['bootstrap', 'features']) },
            { from: { type: 'server' }, allow: listTargets(['server', 'domain']) },
            { from: { type: 'device' }, allow: listTargets(['services', 'core', 'domain']) },
            ...APP_LAYERS.map((type, index) => ({
              from: { type },
              allow: listTargets(APP_LAYERS.slice(index)),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/services/device/**'],
    rules: restrictImports(DEVICE_LIBRARIES, 'Use the injected service from useServices().'),
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': restrictOnHermes(UNSUPPORTED_GLOBALS.map((name) => ({ name }))),
      'no-restricted-properties': restrictOnHermes(UNSUPPORTED_PROPERTIES),
      'no-restricted-syntax': restrictOnHermes(
        UNSUPPORTED_SYNTAX.map((selector) => ({ selector })),
      ),
    },
  },
  {
    files: ['src/domain/**'],
    rules: restrictImports(
      ['react*', 'expo*', '@react-native*', 'node:*'],
      'src/domain runs on both the phone and the server.',
    ),
  },
]);
