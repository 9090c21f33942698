const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const NATIVE_PACKAGES = [
  '@d11/react-native-fast-image',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-permissions',
  'react-native-print',
  'react-native-share',
];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'location', 'alert'];

// Chromium and Node have these built-ins, so neither the preview nor Jest reveals their absence.
const HERMES_MESSAGE = 'Hermes lacks this built-in. Use lodash, uuid or date-fns.';
const MISSING_HERMES_GLOBALS = ['structuredClone', 'TextDecoder', 'Iterator', 'crypto'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
];

/** Each zone forbids the files under `target` to import those under `from`. */
const IMPORT_ZONES = [
  { target: 'src', from: ['dev', 'e2e'] },
  { target: 'src/services', from: ['src/models', 'src/queries', 'src/screens', 'src/navigation'] },
  { target: 'src/models', from: ['src/components', 'src/screens', 'src/navigation'] },
  { target: 'src/components', from: ['src/models', 'src/queries', 'src/screens', 'src/services'] },
  { target: 'src/screens', from: ['src/services/api'] },
];

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'build/', 'coverage/', '**/*.d.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.js'],
    plugins: { import: importPlugin },
    settings: {
      'import/ignore': ['node_modules'],
      'import/parsers': { '@babel/eslint-parser': ['.js'] },
    },
    rules: {
      'import/no-duplicates': 'error',
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map(name => ({ name, message: 'A phone has no browser globals.' })),
        ...MISSING_HERMES_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'src/ targets phones only. Put browser behaviour in dev/standIns.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['src/services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...NATIVE_PACKAGES, '**/services/device', '../device'],
              message: 'Use the deviceAdapters that <App> receives.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['jest.setup.js', 'src/testing/**/*.js'],
    languageOptions: { globals: { jest: 'readonly', expect: 'readonly', afterEach: 'readonly' } },
  },
  {
    files: ['dev/**/*.js', 'e2e/**/*.js'],
    languageOptions: { globals: { AbortSignal: 'readonly', Buffer: 'readonly' } },
  },
  {
    // Playwright's `use` callback is not a React hook, and its `expect` is not Jest's.
    files: ['dev/screenshots/**/*.js', 'e2e/**/*.js'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'jest/valid-expect': 'off' },
  },
];
