const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@legendapp',
  'lucide-react-native',
  '@sentry',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: '<rootDir>/test/support/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // The calls that React Native's mocks record would keep each test's component tree in memory.
    clearMocks: true,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // Each worker also runs a server process.
  maxWorkers: Math.min(availableParallelism(), 3),
  // A worker keeps about 100 MB of compiled modules for each test file that loads the app.
  workerIdleMemoryLimit: '600MB',
};
