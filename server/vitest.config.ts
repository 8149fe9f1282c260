import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Tests create databases and start processes, which is slow on a loaded machine.
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
