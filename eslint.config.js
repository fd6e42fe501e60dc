const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const notInHermes = 'Hermes, which runs the app on phones, lacks this.';
const banImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const TESTS = ['**/*.test.js', 'testing/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', 'dist-phones', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    rules: {
      'import/named': 'error',
      'no-restricted-globals': ['error', { name: 'crypto', message: notInHermes }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: notInHermes },
        { object: 'Object', property: 'groupBy', message: notInHermes },
        { object: 'Map', property: 'groupBy', message: notInHermes },
      ],
    },
  },
  {
    files: ['content/**', 'games/**', 'progress/**'],
    ignores: TESTS,
    rules: banImports(
      ['react*', 'expo*', '../storage/*', '../components/*', '../screens/*', '../device/*'],
      'Rules are plain functions that know no React and no storage.',
    ),
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['scripts/**', 'e2e/**', '*.config.js'], languageOptions: { globals: globals.node } },
]);
