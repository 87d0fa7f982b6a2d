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

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
