const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'color',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/App.test.tsx', '<rootDir>/src/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/dev/testing/setUpJest.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/testCleanups.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = { testTimeout: 120_000, projects: [createProject('ios'), createProject('android')] };
