const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const reactNativePlugin = require('eslint-plugin-react-native');
const sonarjs = require('eslint-plugin-sonarjs');
const unicorn = require('eslint-plugin-unicorn').default;
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'playwright.config.ts'];

/** The directories of src/ that each layer may import, besides itself. */
const ALLOWED_IMPORTS_BY_LAYER = {
  domain: [],
  constants: ['domain'],
  utils: ['domain'],
  services: ['domain'],
  hooks: ['domain', 'services'],
  components: ['domain', 'hooks', 'utils', 'constants'],
  app: ['domain', 'hooks', 'utils', 'constants', 'components'],
  bootstrap: [
    'domain',
    'services',
    'hooks',
    'utils',
    'constants',
    'components',
    'app',
    'global.css',
  ],
};
const layers = Object.keys(ALLOWED_IMPORTS_BY_LAYER);
const layerZones = layers.map((layer) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...ALLOWED_IMPORTS_BY_LAYER[layer]].map((name) => `./${name}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement this built-in, so it throws on a phone.';
const GLOBALS_MISSING_IN_HERMES = ['Temporal', 'Iterator', 'WebAssembly', 'Buffer'];
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DurationFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  // React Native's AbortSignal polyfill lacks this method.
  { property: 'throwIfAborted' },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'coverage',
    'test-results',
    'ios',
    'android',
  ]),
  expoConfig,
  unicorn.configs.recommended,
  sonarjs.configs.recommended,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      'react-native/no-color-literals': 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@{,dev}/**', group: 'internal' },
            { pattern: '@ridevane/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      // TypeScript checks these, and the plugin parses every dependency to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // React, JSON and SQL all use null.
      'unicorn/no-null': 'off',
      // `props`, `ref` and `params` are the frameworks' own terms.
      'unicorn/prevent-abbreviations': 'off',
      // Type checking already catches a callback whose parameters do not fit.
      'unicorn/no-array-callback-reference': 'off',
      'unicorn/switch-case-braces': ['error', 'avoid'],
      'unicorn/no-useless-undefined': [
        'error',
        { checkArguments: false, checkArrowFunctionBody: false },
      ],
      'sonarjs/prefer-read-only-props': 'off',
      // These reject unions and optional arguments that TypeScript has checked.
      'sonarjs/argument-type': 'off',
      'sonarjs/function-return-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [
      typescriptEslint.configs.strictTypeChecked,
      typescriptEslint.configs.stylisticTypeChecked,
    ],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/prefer-promise-reject-errors': ['error', { allowThrowingUnknown: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // @typescript-eslint/no-deprecated reports the same.
      'sonarjs/deprecation': 'off',
    },
  },
  {
    files: ['index.ts', '{src,server,api-schema}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './src'], from: ['./dev', './e2e', './server'] },
            { target: './server', from: ['./dev', './e2e', './src'] },
            { target: './api-schema', from: ['./dev', './e2e', './src', './server'] },
            {
              target: layers
                .filter((layer) => layer !== 'services')
                .map((layer) => `./src/${layer}`),
              from: './api-schema',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{src,api-schema}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@react-*', 'axios', 'node:*'] },
      ],
    },
  },
  {
    files: ['*.js', '**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { 'unicorn/prefer-module': 'off' },
  },
  {
    files: TEST_FILES,
    rules: {
      // A jest.mock factory can only load a module with require.
      '@typescript-eslint/no-require-imports': 'off',
      'unicorn/prefer-module': 'off',
    },
  },
  prettierConfig,
]);
