import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A floor imports only from the floors after it. */
const FLOORS = ['app', 'pages', 'components', 'hooks', 'provider'];

const floorZones = (source) =>
  FLOORS.slice(1).map((floor, above) => ({
    target: `${source}/${floor}`,
    from: FLOORS.slice(0, above + 1).map((name) => `${source}/${name}`),
    message: `Imports run one way: ${FLOORS.join(' > ')} > common.`,
  }));

/** The packages whose source each package's source must not import. */
const FOREIGN = {
  common: ['browser', 'console', 'mobile', 'server'],
  browser: ['console', 'mobile', 'server'],
  console: ['mobile', 'server'],
  mobile: ['console', 'server'],
  server: ['browser', 'console', 'mobile'],
};

const packageZones = Object.entries(FOREIGN).map(([name, others]) => ({
  target: `packages/${name}/src`,
  from: others.map((other) => `packages/${other}/src`),
  // The server words its receipts from the app's catalogues.
  except: ['locales'],
}));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist-*/',
    'test-results/',
    'playwright-report/',
    'packages/mobile/{ios,android}/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    // Metro, Babel and Jest load these as CommonJS.
    files: ['packages/mobile/*.js', 'packages/mobile/__tests__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/{browser,console,mobile}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['packages/*/src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.json' })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...floorZones('packages/mobile/src'),
            ...floorZones('packages/console/src'),
            ...packageZones,
          ],
        },
      ],
    },
  },
  {
    files: ['packages/{console,mobile}/src/**/*.tsx'],
    plugins: { i18next },
    rules: { 'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }] },
  },
);
