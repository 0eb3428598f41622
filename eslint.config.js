import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const folders = ['protocol', 'core', 'server', 'desktop', 'app'];
const tests = ['**/*.test.*', '**/*.spec.*', '**/testing/**', 'e2e/**'];

/** Lets `folder` import only the workspace folders in `allowed`, by package name. */
function boundary(folder, allowed, { files = [`${folder}/**`], extra = [] } = {}) {
  const others = folders.filter((name) => name !== folder);
  const patterns = [
    {
      group: others.filter((name) => !allowed.includes(name)).map((name) => `@keepsake/${name}`),
      message: `${folder} may import only: ${allowed.join(', ') || 'libraries'}.`,
    },
    {
      regex: `^(\\.\\./)+(${others.join('|')})/src/`,
      message: 'Import another folder by its package name.',
    },
    ...extra,
  ].filter((pattern) => pattern.regex || pattern.group.length > 0);
  return { files, ignores: tests, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const hostModules = {
  regex: '^(node:|react$|react-|expo$|expo-)',
  message: 'This code runs on every host. Reach the platform through a port.',
};

// What Hermes, browsers and Node all have beyond the language itself.
const portableGlobals = [
  'AbortController',
  'AbortSignal',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'clearTimeout',
  'setTimeout',
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '.toolchain',
    '**/.expo',
    'app/{ios,android,public}',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['app/*.{js,cjs}', 'app/plugins/**', 'app/**/testing/**', 'app/**/*.test.*'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{protocol,core,server,desktop,app}/src/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{protocol,core}/src/**/*.ts'],
    ignores: tests,
    languageOptions: { globals: Object.fromEntries(portableGlobals.map((name) => [name, false])) },
    rules: { 'no-undef': 'error' },
  },
  boundary('protocol', [], { extra: [hostModules] }),
  boundary('core', ['protocol'], { extra: [hostModules] }),
  boundary('server', ['protocol']),
  boundary('app', ['core']),
  boundary('desktop', ['core']),
  boundary('desktop', ['core', 'server'], {
    files: ['desktop/src/commands/{serve,admin}*/**', 'desktop/src/commands/{serve,admin}*'],
  }),
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks, i18next },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': 'error',
    },
  },
);
