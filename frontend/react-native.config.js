module.exports = {
  dependencies: {
    // In version 26.4.0, the dSYM upload script fails the Xcode build: it expects
    // GoogleService-Info.plist in ios/, and prebuild writes it to ios/Nipo/ or not at all.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
