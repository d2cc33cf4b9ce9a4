const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only those after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'tasks', 'store', 'services', 'lib'].map((name) => `src/${name}`);
const SERVER_LAYERS = [
  'accounts',
  'alerts',
  'routing',
  'directions',
  'traffic',
  'live-speeds',
  'reports',
  'search',
  'locations',
  'weather',
  'speed-model',
  'http',
  'dataset',
].map((name) => `functions/src/${name}`);
const PRODUCTION_PATHS = ['index.tsx', 'src', 'functions/src', 'packages/core/src'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/native/**'];

function createLayerZones(layers) {
  return layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));
}

const IMPORT_ZONES = [
  ...createLayerZones(APP_LAYERS),
  ...createLayerZones(SERVER_LAYERS),
  { target: PRODUCTION_PATHS, from: ['dev', 'test', 'bench', 'scripts'] },
  { target: ['src', 'packages/core/src'], from: 'functions/src' },
  { target: ['functions/src', 'packages/core/src'], from: 'src' },
];

module.exports = defineConfig([
  globalIgnores(['.dev', '**/.expo', '**/dist', 'functions/lib', 'android', 'ios', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    // The compiler checks what these rules check, in a fraction of their time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/{app,components,hooks,tasks}/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', { property: 'setState', message: "Call one of the store's actions." }],
    },
  },
  {
    files: ['src/lib/**', 'packages/core/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', '@/i18n*'] }],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Take nowMs as a parameter.' }],
    },
  },
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@darbak/**', group: 'external' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
