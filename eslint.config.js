const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/tests/**', 'dev/e2e/**'];

/** Directories of mobile/src, top layer first. A layer never imports one above it. */
const MOBILE_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['db', 'services'],
  ['domain', 'constants', 'locales'],
  ['design-system'],
  ['utils'],
].map((layer) => layer.map((directory) => `mobile/src/${directory}`));

const restrictedZones = [
  ...MOBILE_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: MOBILE_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: ['mobile', 'server', 'contract'], from: 'dev' },
  { target: ['server', 'contract'], from: 'mobile' },
  { target: ['mobile', 'contract'], from: 'server' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'mobile/src/db/migrations']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: restrictedZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@tests}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
          'newlines-between': 'always',
        },
      ],
      // tsc covers these rules, and they are slow because they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Database errors contain query parameters, so logging them would write meals to the device log.
    files: ['mobile/**'],
    rules: { 'no-console': 'error' },
  },
]);
