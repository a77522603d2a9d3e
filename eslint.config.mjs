import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = 'apps/mobile/src';
const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|tests|e2e)/',
  message: 'The app must build without dev/, tests/ and e2e/.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '/platform/native/',
  message: 'Only index.js imports native adapters. Use the adapters passed to <App>.',
};

const WHOLE_LIBRARY_IMPORTS = {
  regex: '^valibot$',
  message: 'Import from src/treeShaken/, which keeps the unused parts out of the bundle.',
};
const APP_PATTERNS = [DEV_IMPORTS, NATIVE_ADAPTER_IMPORTS, WHOLE_LIBRARY_IMPORTS];

/** Forbids value imports from `forbiddenLayers` in the files of `layer`. */
function restrictLayer(layer, forbiddenLayers, ...otherPatterns) {
  const layerImports = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
    allowTypeImports: true,
    message: 'Imports run one way: screens, stores, api and platform, domain.',
  };
  const patterns = [...APP_PATTERNS, layerImports, ...otherPatterns];

  return {
    files: [`${SOURCE}/${layer}/**`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

export default defineConfig(
  {
    ignores: [
      'servers/api/.venv',
      '.cache',
      '**/build',
      'apps/mobile/{ios/Pods,vendor}',
      `${SOURCE}/api/schema.d.ts`,
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['servers/api/src/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: [`${SOURCE}/**`],
    ignores: [`${SOURCE}/treeShaken/**`],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: APP_PATTERNS }],
    },
  },
  {
    files: [`${SOURCE}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'PluralRules', 'RelativeTimeFormat', 'formatToParts', 'tz'].map(
          (property) => ({ property, message: 'Missing or unreliable on Hermes.' }),
        ),
      ],
    },
  },
  restrictLayer('components', ['screens']),
  restrictLayer('stores', UI_LAYERS),
  restrictLayer('api', [...UI_LAYERS, 'stores']),
  restrictLayer('platform', [...UI_LAYERS, 'stores']),
  restrictLayer('domain', [...UI_LAYERS, 'stores', 'api', 'platform', 'i18n', 'theme'], {
    regex: '^react',
    message: 'Domain rules run under plain Node.',
  }),
);
