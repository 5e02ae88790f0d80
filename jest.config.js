const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that ship only ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'flatbush',
  'flatqueue',
  'cheap-ruler',
  'kdbush',
  'rbush',
  'quickselect',
  'd3-',
  'internmap',
  '@nodable',
];

const commonOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    ...iosPreset.transformIgnorePatterns.slice(1),
  ],
  // Reading a global in jest's sandbox is many times slower than in a plain runtime.
  sandboxInjectedGlobals: ['Array', 'Infinity', 'Map', 'Math', 'Number', 'Object', 'Set', 'Symbol'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

/** Screens (`*.test.tsx`) and native adapters run once per phone platform. */
function createPhoneProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
    // Added to the preset's transforms, which skip the `.mjs` files of d3-geo.
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhoneTests.ts'],
  };
}

/** Rules, stores and scripts (`*.test.ts`) import no React Native and run on plain Node. */
const nodeProject = {
  ...commonOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/native/'],
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
  },
  setupFiles: ['<rootDir>/test/seedPropertyTests.ts'],
};

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
};
