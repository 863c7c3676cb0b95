const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it, and from the generated API types.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores'],
  ['i18n', 'utils', 'theme', 'config'],
].map((directories) => directories.map((directory) => `./frontend/${directory}`));

module.exports = defineConfig([
  globalIgnores(['backend/', '**/dist/', '**/.expo/', 'frontend/services/api/generated/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } } },
    rules: {
      // A Playwright fixture must destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // tsc reports these, and they parse every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: './frontend', from: ['./dev', './e2e'] },
            ...LAYERS.slice(1).map((target, index) => ({
              target,
              from: LAYERS.slice(0, index + 1).flat(),
              except: ['./api/generated'],
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['frontend/**'],
    ignores: ['frontend/hooks/useApiMutation.ts'],
    rules: {
      // tsc accepts the browser's function of this name when the app's is not imported.
      'no-restricted-globals': ['error', 'reportError'],
      'no-restricted-imports': [
        'error',
        {
          name: '@tanstack/react-query',
          importNames: ['useMutation'],
          message: 'Use useApiMutation, which declares the topics to invalidate.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
