module.exports = {
  dependencies: {
    // Used only for Android's foreground service. On iOS it would take expo-notifications' delegate.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
