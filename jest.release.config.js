module.exports = {
  displayName: 'release',
  testEnvironment: 'node',
  roots: ['<rootDir>/tests/release'],
  transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  // Tests start Expo CLI processes.
  testTimeout: 120_000,
};
