import { defineConfig } from "@playwright/test";
import which from "which";

export default defineConfig({
  outputDir: ".output",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  projects: [
    { name: "acceptance", testDir: "tests" },
    { name: "benchmarks", testDir: "benchmarks" },
    { name: "screens-fr", testDir: "screens", use: { locale: "fr-FR" } },
    { name: "screens-en", testDir: "screens", use: { viewport: { width: 390, height: 844 } } },
    {
      name: "screens-small",
      testDir: "screens",
      use: { locale: "fr-FR", viewport: { width: 320, height: 568 } },
    },
  ],
  use: {
    locale: "en-GB",
    timezoneId: "Africa/Douala",
    viewport: { width: 360, height: 800 },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
});
