const IGNORED_DIRECTORIES = ['<rootDir>/server/', '/dist-web/', '<rootDir>/dist/'];
const SETUP_FILES = ['<rootDir>/locales/i18n.ts', '<rootDir>/tests/support/setupHttpAgent.ts'];

// These packages publish untranspiled source, so Babel must process them.
const SOURCE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'nativewind',
  'standard-navigation',
];

function buildPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: IGNORED_DIRECTORIES,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!(${SOURCE_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/emptyModule.ts',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      // The Node build lets screen tests reach a real HTTP server.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    setupFilesAfterEnv: [...SETUP_FILES, '<rootDir>/tests/support/setupScreenTests.ts'],
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  modulePathIgnorePatterns: IGNORED_DIRECTORIES,
  setupFilesAfterEnv: SETUP_FILES,
  // Tests without React need only type stripping, which is much faster than the app's preset.
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

module.exports = {
  globalSetup: '<rootDir>/tests/support/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.ts',
  testTimeout: 120_000,
  // Each test file loads the whole app, and a worker would otherwise grow to several gigabytes.
  workerIdleMemoryLimit: '700MB',
  projects: [nodeProject, buildPlatformProject('ios'), buildPlatformProject('android')],
};
