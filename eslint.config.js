const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const LAYERS = ['features', 'components', 'hooks', 'state', 'storage', 'services', 'documents', 'domain'];
const PURE_PATHS = ['./src/domain', './src/documents'];
const FEATURES = readdirSync(path.join(__dirname, 'src/features'));
const GLOBAL_OBJECTS = ['globalThis', 'global', 'window', 'self'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const APP_FILES = ['index.ts', 'app/**', 'src/**', 'modules/**'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'tests/**', 'e2e/**'];

const getLayerPath = (layer) => `./src/${layer}`;

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: getLayerPath(layer),
    from: ['./app', './src/createApp.tsx', ...LAYERS.slice(0, index).map(getLayerPath)],
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
  { target: ['./src/theme', './src/i18n'], from: ['./app', ...LAYERS.map(getLayerPath)] },
  {
    target: PURE_PATHS,
    from: ['./src/i18n', './src/theme/palette.ts', './src/theme/paperTheme.ts', './modules'],
  },
  {
    target: ['./index.ts', './app', './src', './modules'],
    from: ['./dev', './tests', './e2e', './benchmarks', './scripts'],
  },
];

const barrelImports = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the subpath: Metro bundles every export of this package.',
}));

const nativeModalImports = {
  name: 'react-native',
  importNames: ['Alert', 'Modal'],
  message: 'Native modals draw above the lock screen. Use a Paper Portal.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', 'ios', 'android', '**/.expo', 'screenshots', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      // tsc checks these, and the import plugin is slow to parse React Native's sources.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...GLOBAL_OBJECTS.flatMap((object) => NETWORK_GLOBALS.map((property) => ({ object, property }))),
        { property: 'downloadFileAsync', message: 'The app makes no network request.' },
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes does not implement it.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...barrelImports, nativeModalImports, 'expo/fetch'] },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/documents/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'] },
      ],
    },
  },
]);
