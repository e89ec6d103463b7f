const fs = require('node:fs');
const path = require('node:path');

// Crashlytics adds an Xcode build phase that fails without this file, so its
// pods are linked only when the file exists. ios/Podfile has the same condition.
const hasIosFirebaseConfig = fs.existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

const UNLINKED_ON_IOS = {platforms: {ios: null}};

module.exports = {
  dependencies: hasIosFirebaseConfig
    ? {}
    : {
        '@react-native-firebase/app': UNLINKED_ON_IOS,
        '@react-native-firebase/crashlytics': UNLINKED_ON_IOS,
      },
};
