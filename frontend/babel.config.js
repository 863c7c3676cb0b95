/** Jest loads modules again for each test file, and most files never call these libraries. */
const LAZY_TEST_IMPORTS = [
  '@shopify/flash-list',
  '@shopify/react-native-skia',
  'formik',
  'libphonenumber-js',
  'react-native-svg',
  'socket.io-client',
  'victory-native',
];

module.exports = (api) => ({
  presets: [
    [
      'babel-preset-expo',
      {
        jsxImportSource: 'nativewind',
        lazyImports: api.env('test') ? LAZY_TEST_IMPORTS : undefined,
      },
    ],
    'nativewind/babel',
  ],
  // Loads only the Paper components that are imported.
  plugins: ['react-native-paper/babel'],
});
