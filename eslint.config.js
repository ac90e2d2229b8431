const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** These run with no screen mounted. */
const ENGINE_DIRECTORIES = [
  'audio',
  'device',
  'direct',
  'dispatch',
  'lang',
  'location',
  'navigation',
  'realtime',
  'redux',
  'session',
  'sos',
].map((directory) => `src/${directory}`);

/** The client's layers, highest first. A module imports from its own layer and from lower layers. */
const CLIENT_LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks', 'src/contexts'],
  ['src/api', ...ENGINE_DIRECTORIES],
  ['src/constants', 'src/utils'],
].map((layer) => layer.map((directory) => `./client/${directory}`));

/** The query hooks in `src/api` read their dependencies from these modules of the layer above. */
const API_HOOK_DEPENDENCIES = ['./runtime-context.js', './organisation-context.js', './use-session.js'];

const IMPORT_ZONES = [
  {
    target: './client',
    from: ['./dev', './e2e', './bench'],
    message: 'The product must work with dev/, e2e/ and bench/ deleted.',
  },
  {
    target: CLIENT_LAYERS.flat(),
    from: './client/src/adapters',
    message: 'Only entry points construct adapters. Read them from the runtime.',
  },
  ...CLIENT_LAYERS.slice(1).flatMap((layer, index) =>
    layer.map((target) => ({
      target,
      from: CLIENT_LAYERS.slice(0, index + 1).flat(),
      except: target === './client/src/api' ? API_HOOK_DEPENDENCIES : [],
      message: 'A layer must not import from a higher layer. See docs/architecture.md.',
    })),
  ),
];

/** Device capabilities and vendor SDKs. The negated Expo packages only render UI, on every platform. */
const ADAPTER_ONLY_PACKAGES = [
  'expo-*',
  '!expo-router',
  '!expo-status-bar',
  '!expo-image',
  '!expo-linear-gradient',
  '!expo-font',
  '@bugsnag/*',
  '@evan/opus',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@vis.gl/*',
  'react-native-audio-api',
  'react-native-ble-plx',
  'react-native-keyevent',
  'react-native-maps',
  'react-native-notify-kit',
  'walkie-*',
];

/** Globals that Jest or Chromium provide but Hermes does not. */
const BROWSER_ONLY_GLOBALS = [
  'AudioContext',
  'crypto',
  'document',
  'localStorage',
  'location',
  'sessionStorage',
  'WebAssembly',
  'window',
];

const APP_FILES = ['client/{app,src}/**/*.js'];

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,.expo,.venv,test-results,playwright-report}/',
    '{client,dev/client}/{android,ios}/',
    'client/src/api/generated/',
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': {
        typescript: {
          alias: { '~': [`${__dirname}/client/src`] },
          extensions: ['.js', '.native.js', '.ios.js', '.android.js', '.web.js', '.mjs', '.json', '.d.ts'],
        },
      },
    },
    rules: {
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/no-unresolved': ['error', { commonjs: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: ['client/src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ADAPTER_ONLY_PACKAGES, message: 'Import it in client/src/adapters/ only.' }] },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_ONLY_GLOBALS.map((name) => ({
          name,
          message: 'Phones lack it. Use it in a .web.js file.',
        })),
      ],
    },
  },
  {
    files: [
      '**/*.mjs',
      '{e2e,bench,dev/client/tests}/**',
      '**/*config.js',
      'client/{plugins,tests}/**',
      'client/modules/*/tests/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['client/tests/**', '{client,dev/client}/**/*.test.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    // Playwright requires a destructuring pattern as a fixture's first parameter, and names a callback `use`.
    files: ['{e2e,bench}/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
