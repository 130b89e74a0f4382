import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': `${import.meta.dirname}/src`,
      '@dev': `${import.meta.dirname}/dev`,
    },
  },
  test: {
    include: ['{src,server,api-schema,dev,e2e}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.device.test.ts'],
    setupFiles: ['e2e/support/seed-property-tests.ts'],
    env: { TZ: 'UTC' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    coverage: {
      include: ['src/domain/**/*.ts', 'server/src/**/*.ts'],
      reporter: ['text-summary', 'html', 'json-summary'],
      thresholds: {
        'src/domain/**': { lines: 95, statements: 95, functions: 95 },
        'server/src/**': { lines: 90, statements: 90, functions: 90 },
      },
    },
  },
});
