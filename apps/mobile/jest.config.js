const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [dependencyPattern, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows with each screen test file, until it is too large to exit in time.
  workerIdleMemoryLimit: '700MB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    resolver: '<rootDir>/test/resolver.js',
    setupFiles: ['<rootDir>/test/setup-native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-console.ts'],
    // uuid is published only as an ES module.
    transformIgnorePatterns: [
      dependencyPattern.replace('(.pnpm|', '(.pnpm|uuid|'),
      ...otherPatterns,
    ],
    // Metro resolves gesture-handler to its source; the worklets plugin misses callbacks in its compiled output.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    },
  })),
};
