import { readdirSync } from 'node:fs';

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PRODUCTS = ['mobile', 'server', 'bridge'];
const TOOLING = ['dev', 'test', 'bench', 'navdata'];
/** Each layer of the app may import only the layers after it. */
const LAYERS = ['app', 'pages', 'features', 'entities', 'shared'];

const workspaceZones = ['core', ...PRODUCTS].map((workspace) => ({
  target: workspace,
  from: [...PRODUCTS, ...TOOLING].filter((other) => other !== workspace),
  message: 'Product code imports only its own workspace and core.',
}));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `mobile/src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `mobile/src/${upperLayer}`),
  message: `Imports go one way: ${LAYERS.join(' → ')}.`,
}));

const sliceZones = ['pages', 'features'].flatMap((layer) =>
  readdirSync(new URL(`mobile/src/${layer}`, import.meta.url)).map((slice) => ({
    target: `mobile/src/${layer}/${slice}`,
    from: `mobile/src/${layer}`,
    except: [slice],
    message: `Slices of ${layer} do not import each other: the layer above composes them.`,
  })),
);

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.generated.*',
    'mobile/{android,ios}',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      // The compiler checks these, and they are the slowest rules by far.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', { max: 300 }],
      'max-params': ['error', 4],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...workspaceZones, ...layerZones, ...sliceZones] },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(node:|react|expo)', message: 'core has no React and no I/O.' }] },
      ],
    },
  },
  {
    files: ['core/**', 'mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      // These work in Node and in the browser, so no test would fail.
      'no-restricted-properties': [
        'error',
        { property: 'matchAll', message: 'Hermes drops its named groups. Loop over exec().' },
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
