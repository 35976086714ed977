const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TOOLING_DIRECTORIES = ['./dev', './test', './bench'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'ios/', 'android/', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'no-empty-pattern': 'error',
      // tsc checks these, and they parse every dependency on each run.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['index.ts', '{app,src,packages,server,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: TOOLING_DIRECTORIES },
            { target: ['./app', './src'], from: './server' },
            { target: './src', from: './app' },
            {
              target: ['./src/components', './src/services', './src/i18n'],
              from: './src/features',
            },
            { target: './src/services', from: './src/components' },
            { target: './server', from: ['./app', './src'] },
            { target: './packages', from: ['./app', './src', './server'] },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/{core,types,tokens}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['node:*', 'react', 'react-*', 'expo', 'expo-*', 'pg'] },
      ],
    },
  },
  {
    // Only Metro inlines environment variables; Node reads them at run time.
    files: ['server/**', 'dev/load-songs.ts'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
]);
