import { defineConfig } from 'vitest/config';

const common = {
  // Loading the server and compiling PGlite again for each file took longer than most files' tests.
  isolate: false,
  restoreMocks: true,
  unstubEnvs: true,
  testTimeout: 120_000,
  hookTimeout: 120_000,
};
/** These run the built command as child processes, and need PostgreSQL installed. */
const processTests = ['server/src/**/*.process.test.ts'];

export default defineConfig({
  test: {
    // Each embedded database takes about a gigabyte while it starts.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...common,
          name: 'server',
          include: ['{domain,server}/src/**/*.test.ts'],
          exclude: processTests,
        },
      },
      {
        test: {
          ...common,
          name: 'processes',
          include: processTests,
          globalSetup: 'scripts/buildServer.js',
        },
      },
    ],
  },
});
