import { defineConfig } from "vitest/config";

// These tests run the production build. They need mysqld, mysql, mysqldump, redis-server, nginx,
// openssl and docker-compose on PATH.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    globalSetup: "support/buildProduction.ts",
    fileParallelism: false,
    testTimeout: 300_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
  },
});
