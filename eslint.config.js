// Lint rules, including the import directions of docs/architecture.md and the gaps in Hermes.
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory may import only from itself and from those after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'operations', 'database', 'domain'];
const PRODUCTION_FILES = ['index.js', `{${LAYERS},constants,locales,services}/**`];

const DEV_IMPORTS = {
  group: ['@/dev/*', '@/test/*'],
  message: 'Production code cannot import it.',
};
const DEVICE_IMPORTS = {
  group: [
    ...['@/services/*', '@react-native-community/*', 'expo-*'],
    ...['!expo-font', '!expo-image', '!expo-status-bar'],
  ],
  message: 'Device APIs arrive through `services`.',
};
const UI_IMPORTS = {
  group: ['react', 'react-*', 'expo', '@react-*'],
  message: 'This layer runs without React.',
};

function restrictImports(directory, forbiddenLayers, ...patterns) {
  const layerImports = forbiddenLayers.map((layer) => ({
    group: [`@/${layer}/*`],
    message: `${directory} cannot depend on ${layer}.`,
  }));
  return {
    files: [`${directory}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...layerImports, ...patterns] }],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['build/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'no-eval': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  ...LAYERS.map((layer, index) =>
    restrictImports(
      layer,
      LAYERS.slice(0, index),
      DEVICE_IMPORTS,
      ...(index >= LAYERS.indexOf('operations') ? [UI_IMPORTS] : []),
    ),
  ),
  restrictImports('services', LAYERS.slice(0, -1)),
  {
    files: PRODUCTION_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'crypto',
        'parseFloat',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'formatToParts',
          'withTransactionAsync',
          'withExclusiveTransactionAsync',
        ].map((property) => ({ property })),
        ...['PluralRules', 'DisplayNames', 'NumberFormat'].map((property) => ({
          object: 'Intl',
          property,
        })),
      ],
    },
  },
  { files: ['services/httpRateSource.js'], rules: { 'no-restricted-globals': 'off' } },
  {
    files: ['*.config.js', '{bench,dev,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
