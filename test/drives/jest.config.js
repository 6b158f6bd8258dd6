module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/drives/**/*.test.js'],
  testTimeout: 60_000,
  transform: {'\\.js$': '<rootDir>/test/setup/transformForNode.js'},
};
