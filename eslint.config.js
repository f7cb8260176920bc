const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer imports only itself and the layers after it.
const LAYERS = [
  ['app'],
  ['context/AppRoot.tsx', 'context/AppRouter.tsx'],
  ['components'],
  ['hooks'],
  ['context/*Context.ts'],
  ['lib/store'],
  ['lib/navigation', 'lib/theme'],
  ['lib/runtime'],
  ['lib/features', 'lib/i18n'],
  ['lib/imaging'],
  ['lib/foundation'],
  ['lib/database'],
  ['lib/services'],
];
const APP_DIRECTORIES = ['app', 'components', 'context', 'hooks', 'lib', 'modules'];
const APP_FILES = ['index.ts', ...APP_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`)];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-ml-kit/*',
  '@shopify/react-native-skia',
  'expo-brightness',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-local-authentication',
  'expo-notifications',
  'expo-screen-capture',
  'expo-share-intent',
  'expo-sharing',
  'expo-sqlite',
  'expo-web-browser',
  'react-native-document-scanner-plugin',
  'react-native-watch-connectivity',
];

// The packages that run unchanged on Hermes, in a browser and in Node.
const PLAIN_LIBRARIES = [
  '@exodus/bytes',
  'async-mutex',
  'base64-js',
  'bwip-js',
  'fflate',
  'image-dimensions',
  'linkifyjs',
  'mitt',
  'punycode',
  'unicode-segmenter',
  'zod',
];

// A zone's `from` must be all globs or all plain paths, so each path has a zone of its own.
function forbidImports(targets, sources) {
  return sources.map((from) => ({ target: targets, from }));
}

const importZones = [
  ...LAYERS.flatMap((layer, index) => forbidImports(layer, LAYERS.slice(0, index).flat())),
  ...forbidImports(['lib/store'], ['lib/theme']),
  ...forbidImports(['index.ts', ...APP_DIRECTORIES], ['dev', 'test', 'bench']),
  ...forbidImports(['dev'], ['test', 'bench']),
  ...forbidImports(
    ['app', 'components', 'context', 'hooks', 'dev', 'lib/!(device)/**'],
    ['lib/device', 'modules'],
  ),
  ...forbidImports(
    ['lib/device', 'modules'],
    ['app', 'components', 'context', 'hooks', 'lib/store'],
  ),
];

const navigationPattern = { group: ['@react-navigation/*'], message: 'Import from expo-router.' };
const devicePattern = { group: DEVICE_LIBRARIES, message: 'Only lib/device imports this library.' };
const nodePattern = { group: ['node:*'], message: 'The phone has no Node modules.' };
const plainLayerPattern = {
  regex: `^(?!\\.|@/|(${PLAIN_LIBRARIES.join('|')})(/|$))`,
  message: 'This layer is plain TypeScript. It imports only the packages in PLAIN_LIBRARIES.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { patterns: [navigationPattern, nodePattern, ...patterns] }],
  };
}

const HERMES_MESSAGE = 'Hermes does not provide this API.';

module.exports = defineConfig([
  {
    ignores: [
      'ios',
      'android',
      'dist',
      '**/.expo',
      '.build',
      'dev/dist',
      'dev/public/engines',
      'test-results',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // The type checker covers these, and they parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: APP_FILES,
    rules: {
      ...restrictImports(devicePattern),
      'no-restricted-globals': [
        'error',
        'Buffer',
        'WebAssembly',
        'crypto',
        'document',
        'localStorage',
        'window',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[left.property.name='OS'][right.value='web'], Property[key.name='web']",
          message: 'App code has no browser branch. The preview passes its own services in.',
        },
        {
          selector:
            'JSXAttribute Literal[value=/^#[\\da-f]{3,8}$/i], Property[key.name=/color$/i] > Literal[value=/^#/]',
          message: 'Use a color of lib/theme/palette.ts.',
        },
        {
          selector:
            'JSXOpeningElement:matches([name.name=/^(ActivityIndicator|.*ScrollView|.*List)$/], [name.property.name=/^(ScrollView|FlatList)$/]) > JSXAttribute[name.name=/^aria-/]',
          message: 'On a phone this component ignores aria-* props. Put them on a View around it.',
        },
      ],
    },
  },
  {
    files: ['lib/{runtime,features,i18n,foundation,database,services}/**'],
    rules: restrictImports(plainLayerPattern),
  },
  { files: ['lib/{device,imaging}/**', 'modules/**/*.ts'], rules: restrictImports() },
  {
    files: ['test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='jest'][callee.property.name='mock'] > Literal[value=/^(@\\u002F|\\.)/]",
          message: "Pass a fake in. The app's own modules are never mocked.",
        },
      ],
    },
  },
  {
    files: ['test/screens/**'],
    ignores: ['test/screens/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Platform'],
          message: 'Only the tests in test/screens/platform also run as Android.',
        },
      ],
    },
  },
]);
