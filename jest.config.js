module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './testing/nativeStandIns.js'],
  // The preset would pick these packages' browser builds, which it does not transform.
  moduleNameMapper: { '^uuid$': require.resolve('uuid'), '^yaml$': require.resolve('yaml') },
  testTimeout: 60_000,
};
