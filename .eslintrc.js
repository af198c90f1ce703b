// Libraries that have native code and no browser build. Only src/native may import them.
const NATIVE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@maplibre/maplibre-react-native',
  '@mhpdev/react-native-speech',
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-config',
  'react-native-date-picker',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-webview',
  'react-native-zip-archive',
];

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '**/*.spec.ts',
  '**/test/**',
  'e2e/**',
];

const devImports = {
  group: ['**/dev/**', '**/server/**'],
  message: 'src/ must not import from dev/ or server/.',
};
const nativeImports = {
  group: [
    ...NATIVE_ONLY_LIBRARIES,
    '**/native/**',
    '!@react-navigation/native',
  ],
  message: 'Use an adapter from usePlatform().',
};
const screenImports = {
  group: ['**/screens/**'],
  message: 'Only navigation and other screens import screens.',
};
const appLayerImports = {
  group: ['**/api/**', '**/offline/**', '**/guidance/**', '**/components/**'],
  message: 'platform/ declares interfaces only.',
};
const hostImports = {
  group: ['node:*', 'react', 'react-native', '../**/src/**'],
  message: 'map-core runs on both Hermes and Node.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server', '**/generated', '**/dist', 'build', 'vendor'],
  parserOptions: { sourceType: 'module' },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
    'no-bitwise': 'off',
    'no-void': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**', 'packages/*/src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          ...[
            'TextDecoder',
            'structuredClone',
            'WebAssembly',
            'Buffer',
            'window',
            'document',
            'crypto',
          ].map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: HERMES_MESSAGE },
          { property: 'formatToParts', message: HERMES_MESSAGE },
          { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
          { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
          ...[
            'DisplayNames',
            'RelativeTimeFormat',
            'ListFormat',
            'Locale',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    restrictImports(['src/**'], [devImports, nativeImports, screenImports]),
    restrictImports(
      ['src/App.tsx', 'src/navigation/**', 'src/screens/**'],
      [devImports, nativeImports],
    ),
    restrictImports(['src/native/**'], [devImports, screenImports]),
    restrictImports(
      ['src/platform/**'],
      [devImports, nativeImports, screenImports, appLayerImports],
    ),
    restrictImports(['packages/map-core/src/**'], [hostImports]),
  ],
};
