const path = require('node:path');

/** Packages that ship JSX, Flow or ES modules, which Jest must transpile. */
const TRANSPILED_PACKAGES = [
  '@?(jest-)?expo',
  '@?react-native',
  '@react-navigation',
  '@flyerhq',
  '@shopify',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'react-redux',
  '@?firebase',
];

const babelOptions = (platform) => ({
  presets: [require.resolve('babel-preset-expo')],
  plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
  caller: { name: 'metro', bundler: 'metro', platform },
});

function createProject(platform, { watchPlugins: _, ...preset }) {
  return {
    ...preset,
    rootDir: path.resolve(__dirname, '../..'),
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions(platform)],
      '\\.mjs$': ['babel-jest', babelOptions(platform)],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    createProject('ios', require('jest-expo/ios/jest-preset')),
    createProject('android', require('jest-expo/android/jest-preset')),
  ],
};
