const browserConfig = require('../browser/jest.config');

module.exports = {
  ...browserConfig,
  testMatch: ['<rootDir>/test/screenshots/**/*.test.js'],
  globals: {SAVES_SCREENSHOTS: true},
};
