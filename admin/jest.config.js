const presets = [
  ['@babel/preset-env', { targets: { node: 'current' } }],
  ['@babel/preset-react', { runtime: 'automatic' }],
];

export default {
  testEnvironment: 'jsdom',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  transform: { '\\.jsx?$': ['babel-jest', { presets }] },
  moduleNameMapper: {
    '\\.css$': 'identity-obj-proxy',
    '\\.png$': '<rootDir>/test/support/imageStub.js',
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  testTimeout: 60_000,
};
