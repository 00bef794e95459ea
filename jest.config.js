// Packages that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@invertase',
  '@rnmapbox',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'uuid',
  'p-map',
  'supercluster',
  'kdbush',
  '@faker-js',
];
const transformIgnorePatterns = [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];

const nodeProject = {
  testEnvironment: 'node',
  transformIgnorePatterns,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/__tests__/support/ReactNativeEnvironment.js',
  resolver: '<rootDir>/__tests__/support/resolveModule.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpFrontendTests.ts'],
  transformIgnorePatterns,
};

function defineProject(directoryName, baseProject) {
  return {
    ...baseProject,
    displayName: directoryName,
    testMatch: [`<rootDir>/__tests__/${directoryName}/**/*.test.{ts,tsx}`],
    modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/server/dist/'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/__tests__/support/startFunctions.ts',
  testTimeout: 60_000,
  // The emulators need CPU time too, so more workers only add timeouts.
  maxWorkers: 2,
  // Firebase's idle clients keep each finished test file in memory, over 2 GB by the end of a run.
  workerIdleMemoryLimit: '512MB',
  projects: [
    defineProject('domain', nodeProject),
    defineProject('backend', nodeProject),
    defineProject('frontend', reactNativeProject),
    defineProject('e2e', nodeProject),
  ],
};
