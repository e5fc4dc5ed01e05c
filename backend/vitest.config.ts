import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    exclude: ["test/deployment/**"],
    globalSetup: "test/support/globalSetup.ts",
    // No test mocks a module, so a worker loads the application once and reuses its databases.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
