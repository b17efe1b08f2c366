const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const playwright = require('eslint-plugin-playwright');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** A layer may import from the layers after it, never from those before it. */
const LAYERS = [
  ['dev', 'tests', 'benchmarks'],
  ['app'],
  ['src/components'],
  ['src/state'],
  ['src/sync'],
  ['src/db', 'src/api', 'src/services', 'src/theme', 'src/i18n'],
  ['src/lib'],
].map((layer) => layer.map((directory) => `./mobile/${directory}`));

const importZones = [
  { target: ['./mobile/index.js', './mobile/src'], from: LAYERS[0] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
];

const propertiesMissingFromHermes = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Not every Hermes release implements it.' }));

const JEST_FILES = ['mobile/**/*.test.{js,jsx}', 'mobile/tests/**'];

module.exports = defineConfig([
  globalIgnores(['**/generated/', '**/dist/', '**/.expo/', 'backend/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse every imported package, which multiplies the run time.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['mobile/index.js', 'mobile/{app,src}/**'],
    ignores: JEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-properties': ['error', ...propertiesMissingFromHermes],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'e2e/**', 'mobile/benchmarks/**', ...JEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: JEST_FILES, extends: [jest.configs['flat/recommended']] },
  { files: ['e2e/**/*.spec.js'], extends: [playwright.configs['flat/recommended']] },
]);
