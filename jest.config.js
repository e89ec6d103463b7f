const preset = require('@react-native/jest-preset/jest-preset');

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'double-metaphone',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

const iosProject = {
  displayName: 'ios',
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'scripts'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {...preset.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')}))`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./dev/testing/setUpJest.js'],
};

// Resolves the .android.js files of React Native and the libraries.
const androidProject = {
  ...iosProject,
  displayName: 'android',
  haste: {...preset.haste, defaultPlatform: 'android'},
  testMatch: ['**/src/adapters/entryPoint.test.tsx'],
};

module.exports = {projects: [iosProject, androidProject], testTimeout: 60_000};
