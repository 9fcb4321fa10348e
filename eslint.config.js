import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const WORKSPACES = ['core', 'providers', 'reader', 'server', 'app'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

const noNode = { regex: '^node:', message: 'This code runs on phones too.' };
const noReact = { regex: '^(react|expo)', message: 'Only the app draws screens.' };

/** The arrows of docs/architecture.md. */
function importRule(workspace, allowed, ...more) {
  const others = WORKSPACES.filter((name) => name !== workspace);
  const banned = others.filter((name) => !allowed.includes(name));
  const patterns = [
    {
      regex: `^@waste/(${banned.join('|')})/`,
      message: `${workspace} may import: ${allowed.join(', ') || 'nothing'}.`,
    },
    { regex: `\\.\\./(${others.join('|')})/src/`, message: 'Import another workspace by its package name.' },
    ...more,
  ];
  return {
    files: [`${workspace}/src/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}', 'scripts/**'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: ['app/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  importRule('core', [], noNode, noReact),
  importRule('providers', ['core'], noReact),
  importRule('reader', ['core'], noReact),
  importRule('server', ['core', 'providers', 'reader'], noReact),
  importRule('app', ['core'], noNode),
);
