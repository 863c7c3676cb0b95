module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Bundles only the Paper components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
