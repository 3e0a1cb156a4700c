const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const NETWORK_MESSAGE = 'Shipped code makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', '__DEV__'];
const MISSING_INTL_APIS = [
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
];

const UNSHIPPED_IMPORTS = {
  regex: '(^|/)(dev|test)(/|$)|^node:|^expo/fetch$|^axios$',
  message: 'Shipped code imports nothing from dev/, test/, Node or a network client.',
};
const DEVICE_IMPORTS = {
  regex: '(^|/)(device|modules)/',
  message: 'src/ reaches the device only through the interfaces in src/services.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [UNSHIPPED_IMPORTS, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'apps/mobile/ios/',
    'apps/mobile/android/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // tsc and Jest already resolve every import.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...BROWSER_GLOBALS.map((name) => ({
          name,
          message: 'Browser and development code belongs in dev/.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon', 'downloadFileAsync'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
        { property: 'toSorted', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(['apps/mobile/{App.tsx,index.ts}', 'apps/mobile/{device,modules}/**']),
  restrictImports(['apps/mobile/src/**'], DEVICE_IMPORTS),
  restrictImports(['apps/mobile/src/{screens,components}/**'], DEVICE_IMPORTS, {
    regex: '(^|/)storage(/|$)',
    message: 'Screens reach storage only through stores.',
  }),
  restrictImports(['apps/mobile/src/{stores,storage,services}/**'], DEVICE_IMPORTS, {
    regex: '(^|/)(screens|components|navigation|hooks)(/|$)',
    message: 'Imports run from screens to stores, never back.',
  }),
  restrictImports(['packages/**'], {
    regex: '^(react|expo|@react|@expo|@/|@preread/mobile)',
    message: 'core is plain TypeScript, with no React or Expo.',
  }),
]);
