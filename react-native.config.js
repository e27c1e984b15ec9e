module.exports = {
  dependencies: {
    // iOS syncs through iCloud, so it carries no Google sign-in SDK.
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
  },
}
