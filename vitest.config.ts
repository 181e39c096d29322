import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A test file opens up to 18 connections, or about 40 with several instances. PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts'],
          globalSetup: 'apps/server/test/support/globalSetup.ts',
          // A zone other than UTC exposes code that depends on the process's zone.
          env: { TZ: 'Europe/Berlin' },
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
