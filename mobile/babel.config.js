module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper imports to per-component paths, which keeps unused components out of bundles.
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
