const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render of a route compiles the whole app when the transform cache is empty.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
