const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LOWER_LAYERS = ['api', 'components', 'constants', 'hooks', 'i18n', 'services', 'state'].map(
  (directory) => `./src/${directory}`,
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'output', 'server', 'src/api/generated']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(test-support)?/',
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, without parsing every dependency a second time.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**', 'modules/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './e2e', './test-support'] },
            { target: './src', from: './app' },
            { target: LOWER_LAYERS, from: './src/features' },
            {
              target: [...LOWER_LAYERS, './src/features'],
              from: ['./src/store.ts', './src/Root.tsx'],
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
