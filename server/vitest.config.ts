import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Tests create databases, start processes and synthesize speech.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          exclude: [...defaultExclude, 'test/faults/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'faults',
          include: ['test/faults/*.test.ts'],
          globalSetup: 'test/faults/install-production-build.ts',
          fileParallelism: false,
          testTimeout: 120_000,
        },
      },
    ],
  },
});
