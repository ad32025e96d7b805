module.exports = {
  displayName: 'browser',
  testEnvironment: 'node',
  roots: ['<rootDir>/tests/browser'],
  transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  // A file's first hook may export the web build.
  testTimeout: 600_000,
  maxWorkers: 1,
};
