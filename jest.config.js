const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'p-limit',
  'yocto-queue',
];

// Component tests run once as iOS and once as Android. Vitest runs every `*.test.ts`.
module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/e2e'],
    testMatch: ['**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dist/'],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
  })),
};
