module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{browser,screenshots}/*.test.js'],
  transform: {'\\.js$': '<rootDir>/test/setup/transformForNode.js'},
  globalSetup: '<rootDir>/test/browser/harness/globalSetup.js',
  globalTeardown: '<rootDir>/test/browser/harness/globalTeardown.js',
  setupFilesAfterEnv: ['<rootDir>/test/browser/harness/registerHooks.js'],
  globals: {SAVES_SCREENSHOTS: false},
  maxWorkers: 2,
  testTimeout: 180_000,
};
