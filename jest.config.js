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

module.exports = {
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
  testTimeout: 60_000,
};
