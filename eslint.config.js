const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Lowest first. A layer imports neither values nor types from a later one. */
const LAYERS = [
  'src/api',
  'src/constants',
  'src/i18n',
  'src/hooks',
  'src/components/ui',
  'src/services',
  'src/state',
  'src/components/connected',
  'src/features',
  'src/store.ts',
  'src/Root.tsx',
  'app',
];

/** Modules that import no layer above `src/constants`, so that hooks and the UI kit can use them. */
const LEAF_MODULES = { 'src/services': ['./appState.ts'], 'src/state': ['./theme.tsx'] };

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: LAYERS.slice(0, index + 1),
  from: layer,
  except: LEAF_MODULES[layer] ?? [],
}));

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
            { target: './src/components', from: './src/features' },
            ...layerZones,
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
