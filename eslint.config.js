const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each layer of `src`, and the layers that it may import. */
const LAYERS = {
  app: ['components', 'hooks', 'store', 'lib', 'constants'],
  components: ['hooks', 'store', 'lib', 'constants'],
  hooks: ['store', 'device', 'lib', 'constants'],
  store: ['device', 'lib', 'constants'],
  device: ['lib', 'constants'],
  lib: ['constants'],
  constants: [],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, below]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...below].map((name) => `./${name}`),
    message: `Imports point down: ${layer} may import ${below.join(', ') || 'no other layer'}.`,
  })),
  { target: './src', from: ['./test', './dev', './bench'], message: 'Fakes and demo data never ship.' },
];

// Node and Chromium have all of these, so no test would notice one.
const notInHermes = [
  { property: 'toSorted' },
  { property: 'toReversed' },
  { property: 'toSpliced' },
  { property: 'randomUUID' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
].map((ban) => ({ ...ban, message: 'Hermes cannot be counted on for it.' }));

const notOnWeb = { object: 'Alert', message: 'It does nothing on the web. Use Dialog.' };

const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const rawColours = {
  selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
  message: 'Colours are written in src/constants only.',
};
const readsTime = {
  selector:
    'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
  message: 'The time comes from src/device/time.ts, and lib is told it.',
};

module.exports = defineConfig([
  globalIgnores([
    '.expo',
    'build',
    'coverage',
    '**/dist',
    'playwright-report',
    'test-results',
    'expo-env.d.ts',
  ]),
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/namespace': ['error', { allowComputed: true }],
      // Metro builds it as it starts.
      'import/no-unresolved': ['error', { ignore: ['^reader-engine/'] }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-properties': ['error', ...notInHermes, notOnWeb],
      'no-restricted-syntax': ['error', rawColours, readsTime],
    },
  },
  { files: ['src/constants/**'], rules: { 'no-restricted-syntax': ['error', readsTime] } },
  { files: ['src/device/time.ts'], rules: { 'no-restricted-syntax': ['error', rawColours] } },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand)', message: 'lib is plain TypeScript.' }] },
      ],
    },
  },
  {
    ignores: ['src/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off', 'import/no-named-as-default-member': 'off' },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
