const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_FILES = ['index.tsx', '{app,components,lib}/**/*.{ts,tsx}'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@/|(\\.\\.?/)+)(dev|__tests__|e2e)(/|$)',
  message: 'App code must not import from dev/, __tests__/ or e2e/.',
};

const IMPURE_IMPORTS = {
  regex: '^(?!(valibot|simple-statistics)$|\\./|@/lib/domain/)',
  message: 'lib/domain may import only valibot, simple-statistics and lib/domain modules.',
};

const HERMES_UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results'] },
  expoConfig,
  {
    rules: {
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
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      'no-restricted-properties': ['error', ...HERMES_UNSUPPORTED_PROPERTIES],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', '__DEV__'],
    },
  },
  {
    files: ['lib/domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [IMPURE_IMPORTS] }] },
  },
]);
