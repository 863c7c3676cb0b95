const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  'nativewind',
  'victory-native',
  'react-error-boundary',
  'd3-',
  'internmap',
];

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
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: ['android', 'ios'].map(buildProject),
  globalSetup: '<rootDir>/tests/support/compileStyles.js',
  testTimeout: 60_000,
};
