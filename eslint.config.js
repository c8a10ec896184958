import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const folders = (names, message) => ({ regex: `^(\\.\\.?/(.*/)?|@rateleaf/)(${names.join('|')})(/|$)`, message });
const forbid = (files, ...patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns }] } });

const standIns = folders(['dev', 'test', 'bench'], 'Released code takes its stand-ins from an entry point.');
const coreIndex = { regex: '^@rateleaf/core$', message: 'Import one module: the index loads the spreadsheet reader.' };
const platform = { regex: '^(react|expo|@expo|@react|node:)', message: 'This layer is plain JavaScript.' };
const upwards = (...names) =>
  folders(['screens', 'components', 'hooks', 'navigation', ...names], 'Imports run from screens down to core.');
const inApp = [standIns, coreIndex, folders(['server'], 'The app reaches the server over HTTP.')];

// Chromium and Node have these, so only this list keeps them from reaching a phone.
const notInHermes = 'Hermes, the engine on phones, lacks this.';
const missingProperties = [
  ...['toSorted', 'formatToParts', 'isWellFormed', 'toWellFormed'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const iteratorHelper =
  'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.js', '*.cjs'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['App.js', 'index.js', 'src/**', 'core/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'crypto', message: notInHermes }, '__DEV__', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        ...missingProperties.map((missing) => ({ ...missing, message: notInHermes })),
        { property: 'localeCompare', message: 'Hermes builds a Collator on each call.' },
      ],
      'no-restricted-syntax': ['error', { selector: iteratorHelper, message: notInHermes }],
    },
  },
  forbid(['server/**'], standIns, folders(['src'], 'The server shares only core/ with the app.')),
  forbid(['core/**'], standIns, platform, folders(['src', 'server'], 'core/ stands alone.')),
  forbid(['App.js', 'index.js', 'src/**'], ...inApp),
  forbid(['src/{screens,components,hooks}/**'], ...inApp, folders(['database'], 'Go through the store.')),
  forbid(['src/store/**'], ...inApp, platform, upwards()),
  forbid(['src/{database,sync,documents}/**'], ...inApp, platform, upwards('store')),
]);
