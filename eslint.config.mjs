import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig } from 'eslint/config';
import { parser } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**', 'e2e/**'];

export default defineConfig(
  { ignores: ['dist', '.cache', '.expo', 'data'] },
  expo,
  prettier,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // The type checker and dependency-cruiser do these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  { files: TESTS, rules: { 'max-lines': ['error', 400] } },
  { files: ['*.js', 'test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
);
