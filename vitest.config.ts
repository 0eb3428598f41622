import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{protocol,core,server,desktop,testing}/**/*.test.ts',
      'app/src/platform/web/**/*.test.ts',
    ],
    // Only a guard against a hang: no test depends on how long anything takes.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 120_000, interval: 25 } },
  },
});
