import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';
import { hermesBuiltIns } from './scripts/hermesBuiltIns.mjs';

const SHIPPED = ['index.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'];
const LAYERS = ['app', 'screens', 'stores', 'ui', 'core', 'phone'];

/** What each layer of `src` may import besides itself. */
const MAY_IMPORT = {
  app: ['screens'],
  screens: ['stores', 'ui', 'core'],
  stores: ['core'],
  ui: ['core'],
  phone: ['core'],
  core: [],
};

const zones = [
  ...LAYERS.map((layer) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...MAY_IMPORT[layer]].map((allowed) => `./${allowed}`),
  })),
  { target: LAYERS.filter((layer) => layer !== 'phone').map((layer) => `./src/${layer}`), from: './modules' },
  { target: ['./src', './modules', './index.tsx'], from: ['./dev', './test', './bench', './scripts'] },
];

const onlyPackages = (...allowed) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex: `^(?!\\.|(${allowed.join('|')})$)` }] }],
});

export default defineConfig([
  globalIgnores(['android', 'ios', '**/.build', '.dev-data', '**/.expo', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/namespace': 'off',
      'import/order': [
        'error',
        { groups: ['builtin', 'external', 'parent', 'sibling'], alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
      'no-unused-expressions': 'error',
    },
  },
  {
    files: [...SHIPPED, '{dev,bench,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: SHIPPED,
    plugins: { phone: { rules: { 'hermes-built-ins': hermesBuiltIns } } },
    rules: { 'phone/hermes-built-ins': 'error', 'import/no-nodejs-modules': 'error', 'no-console': 'error' },
  },
  { files: ['src/core/**'], rules: onlyPackages('valibot', 'fast-xml-parser', 'content-disposition', 'openpgp') },
  { files: ['src/stores/**'], rules: onlyPackages('valibot', 'mobx') },
]);
