const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const UI_LAYERS = ['pages', 'components', 'navigation'];
const IO_LAYERS = ['database', 'device', 'api'];

function forbidImports(importingLayers, importedLayers) {
  const toPath = (layer) => `./frontend/${layer}`;
  return { target: importingLayers.map(toPath), from: importedLayers.map(toPath) };
}

const IMPORT_ZONES = [
  { target: './frontend', from: ['./dev', './test', './tools'] },
  forbidImports(UI_LAYERS, IO_LAYERS),
  forbidImports(['components'], ['pages', 'navigation']),
  forbidImports(['stores'], UI_LAYERS),
  forbidImports(IO_LAYERS, [...UI_LAYERS, 'stores']),
  forbidImports(['domain'], [...UI_LAYERS, ...IO_LAYERS, 'stores', 'content']),
];

// Node and Chromium implement these and Hermes does not, so no test would detect their use.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'backend/',
    'frontend/ios/',
    'frontend/android/',
    'frontend/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // Flags the documented usage of axios, fast-check and Papa Parse.
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['frontend/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Temporal', 'window', 'document', 'localStorage'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['frontend/{domain,database,stores}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react-native|expo)', message: 'Use a device/ adapter.' }] },
      ],
    },
  },
  {
    files: ['*.js', '**/*.mjs', '**/*.config.js', 'tools/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    ...jestPlugin.configs['flat/recommended'],
    files: ['test/**'],
    ignores: ['test/browser/**'],
  },
]);
