import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { AxeBuilder } from "@axe-core/playwright";
import { createInstance } from "i18next";
import { findLayoutFaults } from "./findLayoutFaults.ts";
import { expect, test as appTest } from "./fixtures.ts";

// Node loads the app's files as CommonJS.
const require = createRequire(import.meta.url);
const { en } = require("../../mobile/src/i18n/en");
const { fr } = require("../../mobile/src/i18n/fr");

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../screenshots", import.meta.url));

/** Runs in the page. A list is transparent until it has measured its rows. */
function countTransparentTexts() {
  return [...document.querySelectorAll("[dir=auto]:not(input, textarea)")]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !element.checkVisibility({ opacityProperty: true })).length;
}

export const test = appTest.extend({
  /** Translates a key of the app into the project's language. */
  async t({ locale }, provideFixture) {
    const resources = { en: { translation: en }, fr: { translation: fr } };
    await provideFixture(
      await createInstance().init({
        lng: locale.slice(0, 2),
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  /** `captureScreen(name)` saves a screenshot, and fails the test on a layout fault or a serious or critical axe finding. */
  async captureScreen({ page }, provideFixture, testInfo) {
    await provideFixture(async (name) => {
      await expect.poll(() => page.evaluate(countTransparentTexts)).toBe(0);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${testInfo.project.name}/${name}.png`,
        animations: "disabled",
      });
      expect.soft(await page.evaluate(findLayoutFaults), `layout faults on ${name}`).toEqual([]);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const findings = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
      expect.soft(findings, `axe findings on ${name}`).toEqual([]);
    });
  },
});

export { expect };
