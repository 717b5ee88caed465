const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/device/storage$': '<rootDir>/test/fakes/storage',
    '^@/device/share$': '<rootDir>/test/fakes/share',
    '^@/device/reader$': '<rootDir>/test/fakes/reader',
    '^expo-image-picker$': '<rootDir>/test/fakes/image-picker',
    '^@/(.*)$': '<rootDir>/src/$1',
    // The source, as Metro picks: in the compiled copy, Babel cannot find the gesture's worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // nanoid ships as an ES module only.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(nanoid|')),
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/test/screens/**/*.test.[jt]s?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.js'],
});

module.exports = {
  // The first screen test of a cold run waits for Babel to compile React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      // Reaching a global through Jest's sandbox is slow, and the photo reader does so for every pixel.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['**/test/{lib,store}/**/*.test.[jt]s'],
    },
    phone('ios'),
    phone('android'),
  ],
};
