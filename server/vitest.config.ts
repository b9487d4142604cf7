import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Tests create databases, start processes and synthesize speech.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
