const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@?expo',
  'd3-',
  'internmap',
  'p-limit',
  'react-error-boundary',
  'standard-navigation',
  'yocto-queue',
];

const deviceEnvironment = {
  preset: 'jest-expo/android',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setUpDeviceEnvironment.ts'],
};

function defineProject(name, environment) {
  return {
    displayName: name,
    roots: ['<rootDir>/src', `<rootDir>/test/${name}`],
    testMatch: [`<rootDir>/test/${name}/**/*.test.{ts,tsx}`],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    ...environment,
  };
}

module.exports = {
  projects: [
    defineProject('unit', {
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/test/setUpPropertyTests.ts'],
    }),
    defineProject('integration', deviceEnvironment),
    defineProject('render', deviceEnvironment),
  ],
  // With an empty cache, the first render test also transforms React Native's lazily loaded modules.
  testTimeout: 180_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}'],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: { global: { statements: 90, branches: 80, functions: 85, lines: 90 } },
};
