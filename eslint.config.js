const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Each layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'utils', 'constants', 'locales'];
const ENTRY_FILES = ['index.tsx', 'AppRoot.tsx'];
const PRODUCTION_FILES = [`{${LAYERS.join(',')}}/**`, ...ENTRY_FILES];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const NATIVE_MODULE_PATTERNS = [
  'react',
  'react-native*',
  'expo',
  'expo-*',
  '@expo/*',
  '@react-native*/*',
  '@sentry/*',
  '@shopify/*',
];
/** Metro does not remove unused exports, so the root module would load every function at launch. */
const DATE_FNS_ROOT = { name: 'date-fns', message: 'Import from date-fns/<function>.' };

const serverZone = { target: '.', from: './server' };
const productionZones = [
  serverZone,
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./${layer}`,
    from: LAYERS.slice(0, index + 1).map((name) => `./${name}`),
  })),
  { target: '.', from: ['./dev', './test', './e2e', './bench', './scripts'] },
];

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'test-results', 'services/api/schema.ts'] },
  expoConfig,
  { ...typescriptEslint.configs.base, files: ['**/*.mts'], rules: { 'no-undef': 'off' } },
  // Playwright requires a destructuring pattern as the first parameter of a fixture.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    rules: {
      // tsc reports these, without parsing every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { rules: { 'import/no-restricted-paths': ['error', { zones: [serverZone] }] } },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: productionZones }],
      'no-console': 'error',
      'no-restricted-imports': ['error', DATE_FNS_ROOT],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: [...TEST_FILES, 'index.tsx', 'services/device/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...productionZones, { target: '.', from: './services/device' }] },
      ],
    },
  },
  {
    files: ['services/**', 'utils/**'],
    ignores: [...TEST_FILES, 'services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_ROOT], patterns: NATIVE_MODULE_PATTERNS },
      ],
    },
  },
]);
