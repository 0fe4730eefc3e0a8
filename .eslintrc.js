// The directories under src/ that each directory may import, besides itself.
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'context', 'theme', 'constants'],
  screens: ['components', 'hooks', 'context', 'theme', 'constants', 'utils'],
  components: ['theme', 'constants', 'utils'],
  hooks: [
    'context',
    'script',
    'follow',
    'layout',
    'playback',
    'constants',
    'utils',
  ],
  context: ['theme', 'i18n', 'components/common', 'constants', 'utils'],
  services: ['script', 'constants', 'utils'],
  playback: ['constants', 'utils'],
  follow: ['script', 'constants', 'utils'],
  layout: ['script', 'constants', 'utils'],
  script: ['constants', 'utils'],
  i18n: ['constants'],
  theme: ['constants'],
  utils: ['constants'],
  constants: [],
};

// These directories also run in plain Node, so they import no UI or device library.
const PURE_DIRECTORIES =
  'services,playback,follow,layout,script,utils,constants';

// Node and Chromium have these APIs and Hermes does not, so only lint catches them.
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_GLOBALS = ['TextDecoder', 'structuredClone'];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
];

const NETWORK_MESSAGE = 'The app makes no network calls.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['/build/', '/coverage/', '/models/', '!.*.js'],
  settings: { 'import/ignore': ['node_modules', '\\.json$'] },
  rules: {
    'no-empty': 'error',
    'no-undef': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-extraneous-dependencies': ['error', { packageDir: __dirname }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          {
            target: ['./src', './index.js', './App.js'],
            from: ['./dev', './test', './bench', './tools'],
          },
          ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
            target: `./src/${directory}`,
            from: './src',
            except: [directory, ...allowed].map(path => `./${path}`),
          })),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['__tests__/**', 'test/**'],
      env: { node: true, jest: true },
    },
    {
      files: ['dev/**', 'test/browser/**', 'bench/app/**'],
      env: { browser: true },
    },
    {
      files: ['src/**', 'index.js', 'App.js'],
      excludedFiles: ['dev/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
          ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
      },
      globals: {
        atob: 'readonly',
        TextEncoder: 'readonly',
        performance: 'readonly',
      },
    },
    {
      files: [`src/{${PURE_DIRECTORIES}}/**`],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*'] },
        ],
      },
    },
  ],
};
