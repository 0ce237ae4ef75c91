const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');
const { layerZones, restrictedImports, restrictedSyntax } = require('./dev/lint/productRules');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig(
  {
    ignores: [
      'server/',
      'src/api/generated/',
      '**/dist/',
      '**/.expo/',
      '.data/',
      'android/',
      'ios/',
    ],
  },
  expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The compiler checks these, without parsing every dependency a second time.
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parser: typescriptEslint.parser },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      '@typescript-eslint/no-restricted-imports': ['error', restrictedImports],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    // A Playwright fixture without dependencies still destructures its first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
