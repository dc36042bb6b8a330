// The server and the rules run as native ES modules. mobile/ and admin/ have their own configs.
export default {
  roots: ['<rootDir>/rules', '<rootDir>/server', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  transform: {},
  setupFilesAfterEnv: ['<rootDir>/rules/test/seedProperties.js'],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
};
