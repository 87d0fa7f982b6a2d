import { availableParallelism } from 'node:os';

const MAX_WORKER_COUNT = 6;

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@noble',
  '@shopify/flash-list',
  'p-limit',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/mobile/**/*.test.{js,jsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/mobile/support/setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A worker retains each suite's copy of the app, and would reach the heap limit.
  workerIdleMemoryLimit: '1GB',
  // With an empty cache, a suite's first test also transpiles the modules that it loads.
  testTimeout: 180_000,
};
