import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/*/test/**', 'e2e/**', 'vitest.config.ts'];
const INTL_MEMBERS_MISSING_IN_HERMES = [
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
];
const METHODS_MISSING_IN_HERMES = ['toSorted', 'fromAsync', 'formatRange', 'formatToParts'];

export default defineConfig(
  { ignores: ['apps/mobile/{build,ios,android,vendor}', 'apps/server/src/db/schema.ts'] },
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,mts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'URL', message: 'React Native’s URL does not conform to the standard.' },
      ],
      'no-restricted-properties': [
        'error',
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        ...METHODS_MISSING_IN_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
    },
  },
);
