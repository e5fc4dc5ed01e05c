import { createOpportunity, createUser } from "../../backend/dev/factories.ts";
import { buildSeedOpportunities } from "../../backend/dev/seed/opportunities.ts";
import { getButton, openTab, pressButton } from "../support/controls.ts";
import { LONG_TITLE } from "../support/longText.ts";
import { deferRefusal } from "../support/network.ts";
import { YAOUNDE } from "../support/opportunities.ts";
import { createBeneficiary } from "../support/requestScenario.ts";
import { expect, test as screenTest } from "../support/screenFixtures.ts";

const MOLOUNDOU = { region: "east", town: "Moloundou", lat: 2.04, lng: 15.21 };

const test = screenTest.extend({
  /** `openMap(opportunities)` inserts the opportunities, signs in and opens the Map tab. */
  async openMap({ page, server, t, openApp }, provideFixture) {
    await provideFixture(async (opportunities) => {
      for (const opportunity of opportunities) await createOpportunity(server.context, opportunity);
      const user = await createBeneficiary(server, {
        preferredTypes: ["job"],
        skills: ["welding", "driving"],
      });
      await openApp(user);
      await openTab(page, t("common.tabs.Map"));
    });
  },
});

test("map, card, list, near me and offline", async ({
  page,
  context,
  server,
  t,
  openMap,
  captureScreen,
}) => {
  await openMap(buildSeedOpportunities(server.clock.now()));
  const nearMe = page.getByRole("switch", { name: t("map.nearMe.label") });
  await expect(nearMe).toBeVisible();
  await captureScreen("map-country");

  await context.grantPermissions([]);
  await nearMe.click();
  await expect(page.getByText(t("map.nearMe.denied"))).toBeVisible();
  await captureScreen("map-near-me-denied");

  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 48.86, longitude: 2.35 });
  await nearMe.click();
  await expect(page.getByText(t("map.nearMe.abroad"))).toBeVisible();
  await captureScreen("map-near-me-abroad");

  await context.setGeolocation({ latitude: 4.05, longitude: 9.7 });
  await nearMe.click();
  await expect(page.getByText(/\d km/).first()).toBeVisible();
  await captureScreen("map-near-me");

  await pressButton(page, t("map.showMap"));
  await pressButton(page, t("map.allRegions"));
  await page.getByRole("radio", { name: t("enums.region.littoral") }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await captureScreen("map-region");

  await pressButton(page, t("map.showList"));
  await expect(getButton(page, "Ateliers du Wouri")).toBeVisible();
  await captureScreen("map-list");

  await context.setOffline(true);
  await expect(page.getByText(t("map.unavailable.offline"))).toBeVisible();
  await captureScreen("map-offline");
});

test("a pin's card and a shared location", async ({ page, t, openMap, captureScreen }) => {
  await openMap([
    { ...MOLOUNDOU, titleFr: LONG_TITLE, titleEn: LONG_TITLE },
    YAOUNDE,
    { ...YAOUNDE, type: "internship" },
    YAOUNDE,
  ]);
  await pressButton(page, t("map.clusterLabel", { count: 3 }));
  await expect(page.getByText(t("map.selectionTitle", { count: 3 }))).toBeVisible();
  await captureScreen("map-shared-location");

  await page.getByRole("button", { name: t("common.close"), exact: true }).click();
  const pinLabel = t("map.pinLabel", {
    type: t("enums.opportunityType.job"),
    region: t("enums.region.east"),
  });
  await pressButton(page, pinLabel);
  await expect(page.getByRole("button", { name: LONG_TITLE }).first()).toBeVisible();
  await captureScreen("map-card");
});

test("the pin of a detail", async ({ page, t, openMap, captureScreen }) => {
  await openMap([YAOUNDE]);
  await openTab(page, t("common.tabs.Home"));
  await pressButton(page, "Ateliers du Wouri");
  await pressButton(page, t("opportunities.detail.showOnMap"));
  await expect(page.getByRole("button", { name: t("common.close"), exact: true })).toBeVisible();
  await expect(page.getByText(t("opportunities.detail.about.job"))).toBeHidden();
  await captureScreen("map-focused-pin");
});

test("a pin's card loading and failing", async ({ page, server, t, openMap, captureScreen }) => {
  const sendRefusal = await deferRefusal(page, /\/opportunities\?ids=/);
  await openMap([]);
  await expect(page.getByText(t("map.empty.message"))).toBeVisible();
  await captureScreen("map-empty");

  // Home must not cache the card.
  await openTab(page, t("common.tabs.Profile"));
  await createOpportunity(server.context, YAOUNDE);
  await openTab(page, t("common.tabs.Map"));
  await pressButton(page, t("enums.region.centre"));
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
  await captureScreen("map-card-loading");

  sendRefusal();
  await expect(page.getByText(t("errors.service_unavailable"))).toBeVisible();
  await captureScreen("map-card-error");
});

test("loading, error and empty states", async ({ page, t, openMap, captureScreen }) => {
  const sendRefusal = await deferRefusal(page, "**/opportunities/markers");
  await openMap([]);
  await expect(page.getByText(t("map.loading"))).toBeVisible();
  await captureScreen("map-loading");

  sendRefusal();
  await expect(page.getByText(t("errors.service_unavailable"))).toBeVisible();
  await captureScreen("map-error");

  await page.unroute("**/opportunities/markers");

  await pressButton(page, t("common.retry"));
  await pressButton(page, t("map.showList"));
  await expect(page.getByRole("heading", { name: t("map.empty.title") })).toBeVisible();
  await captureScreen("map-list-empty");

  await page.getByRole("radio", { name: t("enums.opportunityTypePlural.job") }).click();
  await expect(page.getByRole("heading", { name: t("map.noResult.title") })).toBeVisible();
  await captureScreen("map-list-no-result");

  await pressButton(page, t("map.showMap"));
  await expect(getButton(page, t("map.noResult.title"))).toBeVisible();
  await captureScreen("map-no-result");
});

test("the location fields of the offer form", async ({
  page,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await openTab(page, t("common.tabs.Offers"));
  await pressButton(page, t("offers.add"));
  const address = page.getByLabel(t("map.location.address"), { exact: true });

  async function captureFields(name, expectedTextKey) {
    await expect(page.getByText(t(expectedTextKey))).toBeVisible();
    await page
      .getByText(t("map.location.address"), { exact: true })
      .evaluate((label) => label.scrollIntoView());
    await captureScreen(name);
  }

  await address.fill("Derrière la pharmacie");
  await captureFields("location-unknown", "map.location.notFound");
  await address.fill("Marché Mokolo");
  await captureFields("location-choice", "map.location.choose");
  await address.fill("Carrefour Mvog-Mbi, Yaounde");
  await captureFields("location-found", "map.location.approximate");
  await page.getByLabel(t("map.location.lat")).fill("2,9");
  await captureFields("location-outside-region", "map.location.outsideRegion");
  await page.getByLabel(t("map.location.lat")).fill("9,2");
  await captureFields("location-outside-cameroon", "map.location.outsideCameroon");
  await page.context().setOffline(true);
  await captureFields("location-offline", "map.unavailable.offline");
});
