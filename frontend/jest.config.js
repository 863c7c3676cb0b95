/** Packages that need Babel: for Flow, Expo's inlined constants or the worklets that they declare. */
const BABEL_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  'nativewind',
  'victory-native',
];

/** Code that needs only conversion to CommonJS, which Sucrase does many times faster. */
const SUCRASE_PACKAGES = [
  '@react-navigation',
  '@shopify',
  'd3-',
  'expo/virtual/streams',
  'internmap',
  'react-error-boundary',
  'react-native-(gesture-handler|paper|reanimated|screens|svg|worklets)',
  'react-native/Libraries/Renderer/implementations',
  'standard-navigation',
];
const SUCRASE_TRANSFORMER = '<rootDir>/tests/support/sucraseTransformer.js';

/** Android runs every test. iOS repeats those of the code that differs by platform. */
const TEST_PATTERNS = {
  android: ['**/*'],
  ios: ['app/*', 'notifications/*', 'platform/!(*.android)', 'services/device/*', 'ui/*'],
};

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: TEST_PATTERNS[platform].map((pattern) => `<rootDir>/tests/${pattern}.test.{ts,tsx}`),
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/nativeMocks.js',
      '<rootDir>/tests/support/resetState.ts',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/emptyModule.js',
      '^@/(.*)$': '<rootDir>/$1',
    },
    transform: {
      [`node_modules/(${SUCRASE_PACKAGES.join('|')}).*\\.(js|tsx?)$`]: SUCRASE_TRANSFORMER,
      'services/api/generated/.*\\.ts$': SUCRASE_TRANSFORMER,
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${[...BABEL_PACKAGES, ...SUCRASE_PACKAGES].join('|')})`,
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: ['android', 'ios'].map(buildProject),
  globalSetup: '<rootDir>/tests/support/compileStyles.js',
  maxWorkers: '100%',
  testTimeout: 60_000,
};
