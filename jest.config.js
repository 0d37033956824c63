const preset = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@generated/(.*)$': '<rootDir>/generated/$1' };

/** The build tools need Node's own `fetch`, which the app's environment replaces. */
const TOOL_TESTS = '/scripts/(content/)?[^/]+\\.test\\.ts$';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/src', '<rootDir>/scripts'],
      testPathIgnorePatterns: [TOOL_TESTS],
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
      moduleNameMapper,
      transform: { '\\.db$': '<rootDir>/src/testing/path-transformer.js', ...preset.transform },
    },
    {
      displayName: 'tools',
      roots: ['<rootDir>/scripts'],
      testRegex: TOOL_TESTS,
      moduleNameMapper,
      transform: {
        '\\.ts$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'metro', platform: 'web', isServer: true } },
        ],
      },
    },
  ],
};
