const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-documents/*',
    'react-native-background-actions',
    'react-native-ble-plx',
    'react-native-blob-util',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-multi-ble-peripheral',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-quick-*',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera',
  ],
  message: 'Only src/native imports a device library. Use the matching member of services.',
};
const DEVELOPMENT_CODE = {
  regex: '^(\\.{1,2}/)+(dev|test|bench)/|^node:|^react-(dom|native-web)',
  message: 'The phone app does not import development code, Node modules or browser libraries.',
};
const REACT = {
  regex: '^(react|react-native|react-redux)$',
  message: 'This layer runs without React.',
};

const restrictLayers = (...layers) => ({
  regex: `^(\\.{1,2}/)+(src/)?(${layers.join('|')})(/|$)`,
  message: `This layer does not import ${layers.join(', ')}. See docs/architecture.md.`,
});

const restrictImports = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_CODE, ...patterns]}]},
});

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPERS = 'map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray';

const HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Intl', property: 'Segmenter'},
      {object: 'Intl', property: 'RelativeTimeFormat'},
      {object: 'Intl', property: 'ListFormat'},
      {object: 'Intl', property: 'PluralRules'},
    ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
  ],
  'no-restricted-globals': ['error', {name: 'Iterator', message: HERMES_MESSAGE}],
  'no-restricted-syntax': [
    'error',
    {
      selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]`,
      message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
    },
  ],
};

// The allowlist makes no-undef reject Buffer, TextDecoder, structuredClone and the DOM.
const PHONE_GLOBALS = {AbortController: 'readonly', URL: 'readonly', require: 'readonly'};

// Other layers receive time, logging and the network through services.
const ADAPTER_GLOBALS = {
  clearTimeout: 'readonly',
  console: 'readonly',
  fetch: 'readonly',
  setTimeout: 'readonly',
};

const PHONE_FILES = ['index.js', 'App.js', 'src/**/*.js'];

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/']},
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: {'react-hooks': reactHooks},
    settings: {react: {version: 'detect'}},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {ignores: PHONE_FILES, languageOptions: {globals: globals.node}},
  {files: ['test/**/*.js'], languageOptions: {globals: globals.jest}},
  {
    files: ['dev/**/*.js', 'test/{browser,screenshots}/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {files: PHONE_FILES, languageOptions: {globals: PHONE_GLOBALS}, rules: HERMES_RULES},
  {files: ['index.js', 'src/native/**/*.js'], languageOptions: {globals: ADAPTER_GLOBALS}},
  {
    files: ['src/views/**/*.js'],
    languageOptions: {globals: {clearTimeout: 'readonly', setTimeout: 'readonly'}},
  },
  restrictImports(['index.js'], DEVICE_LIBRARIES),
  restrictImports(['App.js', 'src/**/*.js'], DEVICE_LIBRARIES, restrictLayers('native')),
  restrictImports(['src/native/**/*.js'], restrictLayers('views', 'redux')),
  restrictImports(
    ['src/startApp.js', 'src/redux/**/*.js'],
    DEVICE_LIBRARIES,
    REACT,
    restrictLayers('native', 'views'),
  ),
  restrictImports(
    ['src/{bluetooth,storage,backup,export}/**/*.js'],
    DEVICE_LIBRARIES,
    REACT,
    restrictLayers('native', 'views', 'redux'),
  ),
  restrictImports(
    ['src/domain/**/*.js'],
    DEVICE_LIBRARIES,
    REACT,
    restrictLayers('native', 'views', 'redux', 'bluetooth', 'storage', 'backup', 'export'),
  ),
];
