import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const PHONE_SOURCE_FILES = ['apps/app/src/**', 'packages/*/src/**'];
const WEB_ADAPTER_FILES = ['**/*.web.{ts,tsx}', 'packages/sync/src/client/{web-*,indexeddb-*}.ts'];
const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_MISSING_GLOBALS = ['crypto', 'Temporal'].map((name) => ({ name, message: HERMES_MESSAGE }));
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'caches',
  'BroadcastChannel',
  'Notification',
  'matchMedia',
  'getComputedStyle',
  'addEventListener',
  'DOMParser',
  'alert',
  'confirm',
  'prompt',
].map((name) => ({ name, message: 'Only a browser has this. Use it in a `.web.ts` twin of the module.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.ci/tools/', 'test-results/']),
  expoConfig,
  {
    // TypeScript and dependency-cruiser resolve imports, far faster than these rules do.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptEslint.parser },
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  // Playwright reads a fixture's dependencies from its parameter pattern, even an empty one.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: PHONE_SOURCE_FILES,
    ignores: [...TEST_FILES, ...WEB_ADAPTER_FILES],
    rules: {
      'no-restricted-globals': ['error', ...HERMES_MISSING_GLOBALS, ...BROWSER_GLOBALS],
      'no-restricted-imports': [
        'error',
        {
          name: 'temporal-polyfill',
          message: 'It reads time zones with `formatToParts`. Use `readZoneOffsetMs`.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'RegExp', property: 'escape' },
          ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
            (property) => ({ object: 'Intl', property }),
          ),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
);
