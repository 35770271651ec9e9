const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const forbidImports = (folders) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: `^(\\.{1,2}/)+(${folders.join('|')})(/|$)`,
          message: 'An entry point hands this in.',
        },
      ],
    },
  ],
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'playwright-report/']),
  expo,
  {
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '.ci/**', 'functions/**', 'dev/**', 'test/**', 'bench/**'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  // The peers are installed only when the bench runs.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['index.js', 'adapters/**', 'functions/**'],
    rules: forbidImports(['dev', 'test', 'bench']),
  },
  {
    files: ['src/**', 'dev/app/**'],
    // The browser has globals of these names, which would hide a forgotten import.
    rules: {
      'no-restricted-globals': ['error', 'Image', 'Keyboard', 'Screen', 'StyleSheet', 'Text'],
    },
  },
  { files: ['src/**'], rules: forbidImports(['dev', 'test', 'bench', 'adapters', 'functions']) },
]);
