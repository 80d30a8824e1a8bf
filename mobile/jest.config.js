const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  clearMocks: true,
  // The first render compiles React Native, which is slow with a cold cache.
  testTimeout: 60_000,
  // uuid ships only ES modules, so it joins the packages that the preset compiles.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|'),
  ),
};
