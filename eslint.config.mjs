import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'tests/**', '**/testing/**'];

const DEV_IMPORTS = {
  regex: '^@niyam/dev|/dev/|/testing/',
  message: 'Released code must not import dev or test tooling.',
};
const SERVER_IMPORTS = { regex: '^(node:|@niyam/functions)', message: 'This module runs on the phone.' };
const APP_IMPORTS = { regex: '^(react|@react|@niyam/app|jotai)', message: 'Only packages/app depends on React.' };
const FIREBASE_IMPORTS = { regex: '^@?firebase', message: 'packages/core reaches the cloud through interfaces.' };
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Metro does no tree shaking: import from lucide-react-native/icons/*.',
};
const FEATURE_IMPORTS = { regex: '/(features|navigation)/', message: 'Shared modules must not import a feature.' };
const SIBLING_FEATURE_IMPORTS = {
  regex: '^\\.\\./[^.]|/navigation/',
  message: 'A feature must not import another: move the shared code to ui/ or state/.',
};
const PHONE_RESTRICTIONS = [DEV_IMPORTS, SERVER_IMPORTS, ICON_BARREL_IMPORT];

function restrictImports(files, patterns) {
  return { files: [files], ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/build', 'packages/functions/lib', 'packages/app/{android,ios}', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Worklets are not hoisted: calling one that is declared later crashes on a device.
      '@typescript-eslint/no-use-before-define': ['error', { functions: true, variables: false, typedefs: false }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: ['packages/app/src/**/*.{ts,tsx}', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['packages/{app,core}/src/**'],
    ignores: TEST_FILES,
    // Node's types declare these globals, but Hermes does not provide them.
    rules: { 'no-restricted-globals': ['error', 'Buffer', 'TextDecoder', 'Worker', 'crypto', 'structuredClone'] },
  },
  restrictImports('packages/core/src/**/*.ts', [DEV_IMPORTS, SERVER_IMPORTS, APP_IMPORTS, FIREBASE_IMPORTS]),
  restrictImports('packages/functions/src/**/*.ts', [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports('packages/app/src/**/*.{ts,tsx}', PHONE_RESTRICTIONS),
  restrictImports('packages/app/src/{ui,charts,state,theme,services}/**/*.{ts,tsx}', [
    ...PHONE_RESTRICTIONS,
    FEATURE_IMPORTS,
  ]),
  restrictImports('packages/app/src/features/**/*.{ts,tsx}', [...PHONE_RESTRICTIONS, SIBLING_FEATURE_IMPORTS]),
);
