const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function defineProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    clearMocks: true,
    setupFiles: ['<rootDir>/test/support/phoneGlobals.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform },
          plugins: [require.resolve('./test/support/dynamicImportPlugin')],
        },
      ],
    },
    // These ship only ES modules, so they join the packages that the preset compiles.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|@hyunbinseo|'),
    ),
  };
}

module.exports = {
  projects: [
    defineProject('ios', ['<rootDir>/test/{,app/,ios/}*.test.js']),
    defineProject('android', ['<rootDir>/test/{app,android}/*.test.js']),
  ],
  // The first render compiles React Native, which is slow with a cold cache.
  testTimeout: 120_000,
  // The default is one less than the number of cores.
  maxWorkers: 2,
};
