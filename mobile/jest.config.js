const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'marked',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // The first test of a file loads React Native, which is slow while Jest's cache is empty.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
