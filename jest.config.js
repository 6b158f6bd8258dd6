const REACT_NATIVE_TESTS = ['<rootDir>/test/{views,native}/**/*.test.js', '**/*.screen.test.js'];

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@noble',
  'react-redux',
  'immer',
  'standard-navigation',
];

const transformIgnorePatterns = [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: [
        '<rootDir>/test/(views|native|browser|drives|screenshots)/',
        '\\.screen\\.test\\.js$',
      ],
      transform: {'\\.js$': '<rootDir>/test/setup/transformForNode.js'},
    },
    {
      displayName: 'views',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: REACT_NATIVE_TESTS,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/mockViewLibraries.js'],
      transformIgnorePatterns,
    },
  ],
};
