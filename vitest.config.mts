import { defineConfig } from 'vitest/config';

// `*.test.ts` runs here under Node; `*.test.tsx` runs in Jest under the iOS and Android presets.
export default defineConfig({
  test: {
    setupFiles: ['test/seedProperties.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    projects: [
      { extends: true, test: { name: 'server', include: ['server/**/*.test.ts'] } },
      { extends: true, test: { name: 'app', include: ['src/**/*.test.ts'] } },
      { extends: true, test: { name: 'browser', include: ['e2e/**/*.test.ts'] } },
    ],
  },
});
