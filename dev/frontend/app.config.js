const { expo: sharedConfig } = require('../../frontend/app.json');
const { version } = require('../../frontend/package.json');

const BUNDLE_ID = 'org.nipo.app.dev';

module.exports = {
  ...sharedConfig,
  version,
  platforms: ['android', 'ios', 'web'],
  android: { package: BUNDLE_ID },
  ios: { bundleIdentifier: BUNDLE_ID },
  plugins: [
    'expo-background-task',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '../../frontend/plugins/withConnectionPing',
  ],
};
