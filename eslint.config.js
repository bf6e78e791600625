const reactNativeConfig = require('@react-native/eslint-config/flat');
const {importX, createNodeResolver} = require('eslint-plugin-import-x');
const {readdirSync} = require('node:fs');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-background-fetch',
  'react-native-calendar-events',
  'react-native-contacts',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera*',
];

/** Each entry is [importing files, files that they must not import]. */
const FORBIDDEN_IMPORTS = [
  ['domain', ['src', 'server', 'backoffice', 'dev']],
  ['server', ['src', 'backoffice', 'dev']],
  ['backoffice', ['src', 'server', 'dev']],
  [
    ['src', 'App.tsx', 'index.js'],
    ['server', 'backoffice', 'dev'],
  ],
  ['src/!(device)/**', ['src/device/native/**']],
  ['src/components', ['src/screens']],
  [
    ['src/stores', 'src/services', 'src/device'],
    [
      'src/screens',
      'src/components',
      'src/navigation',
      'src/context',
      'src/queries',
    ],
  ],
  ['src/queries', ['src/screens', 'src/components']],
  [['src/services', 'src/device'], ['src/stores']],
  ['src/device', ['src/services']],
  [
    'server/src/modules/**/*{Service,Repository}.ts',
    ['server/src/modules/**/*Routes.ts'],
  ],
  [
    'server/src/modules/**/*Repository.ts',
    ['server/src/modules/**/*Service.ts'],
  ],
];

const MODULE_DIRECTORY = 'server/src/modules';

/** Server code outside a module imports only that module's index.ts. */
const MODULE_ZONES = readdirSync(`${__dirname}/${MODULE_DIRECTORY}`, {
  withFileTypes: true,
})
  .filter(entry => entry.isDirectory())
  .map(({name}) => ({
    target: [
      'server/src/*',
      'server/src/!(modules)/**',
      `${MODULE_DIRECTORY}/*`,
      `${MODULE_DIRECTORY}/!(${name})/**`,
    ],
    from: `${MODULE_DIRECTORY}/${name}`,
    except: ['./index.ts'],
    message: `Import ${MODULE_DIRECTORY}/${name}/index.ts instead.`,
  }));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/build/',
      '.cache/',
      '.data/',
      'test-results/',
      'android/',
      'ios/',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [
        createNodeResolver({extensions: ['.ts', '.tsx', '.js', '.json']}),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...FORBIDDEN_IMPORTS.map(([target, from]) => ({target, from})),
            ...MODULE_ZONES,
          ],
        },
      ],
    },
  },
  {
    ignores: ['src/device/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use useDialogs().',
            },
          ],
          patterns: [
            {
              group: NATIVE_LIBRARIES,
              message: 'Only src/device/native/ imports native libraries.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'TextDecoder',
          'crypto',
          'structuredClone',
          'WebAssembly',
          'Buffer',
          'Iterator',
        ].map(name => ({name, message: HERMES_MESSAGE})),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          {object: 'Intl', property: 'RelativeTimeFormat'},
          {object: 'Intl', property: 'DisplayNames'},
          {object: 'Intl', property: 'ListFormat'},
          {object: 'Intl', property: 'PluralRules'},
          {object: 'Intl', property: 'Segmenter'},
        ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
          message: 'Hermes does not implement iterator helpers.',
        },
        {
          selector: 'ImportDeclaration[source.value=/^es-toolkit(.[a-z]+)?$/]',
          message:
            'Metro bundles whole modules: import es-toolkit/<category>/<function>.',
        },
      ],
    },
  },
];
