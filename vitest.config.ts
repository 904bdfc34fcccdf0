import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['domain/**/*.test.ts', 'server/**/*.test.ts'],
    // Each embedded database takes about a gigabyte while it starts.
    maxWorkers: 3,
    // Loading the server and compiling PGlite again for each file took longer than most files' tests.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
