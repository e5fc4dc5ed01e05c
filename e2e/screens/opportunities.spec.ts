import { createOpportunity } from "../../backend/dev/factories.ts";
import { getButton } from "../support/controls.ts";
import { LONG_NAME, LONG_TITLE } from "../support/longText.ts";
import { deferRefusal, refuseRoute } from "../support/network.ts";
import { insertSeedOpportunities } from "../support/opportunities.ts";
import { createBeneficiary } from "../support/requestScenario.ts";
import { expect, test } from "../support/screenFixtures.ts";

const PROFILE_FIELDS = {
  educationLevel: "secondary",
  sectors: ["construction", "transport"],
  skills: ["welding", "driving", "electrical_wiring"],
  preferredTypes: ["job", "training"],
  preferredRegions: ["west"],
};

const DETAIL_URL_PATTERN = /\/opportunities\/(details|[\da-f-]{36})/;

async function scrollToHeading(page, name) {
  await page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

test("ranked Home and detail", async ({ page, context, server, t, openApp, captureScreen }) => {
  await insertSeedOpportunities(server);
  await openApp(await createBeneficiary(server, PROFILE_FIELDS));
  await expect(getButton(page, "Ateliers du Wouri")).toBeVisible();
  await captureScreen("home-ranked");

  await getButton(page, "Ateliers du Wouri").click();
  await expect(page.getByText(t("opportunities.detail.about.job"))).toBeVisible();
  await captureScreen("opportunity-score");
  await scrollToHeading(page, t("opportunities.detail.about.job"));
  await captureScreen("opportunity-description");
  await getButton(page, t("opportunities.contact.email")).scrollIntoViewIfNeeded();
  await captureScreen("opportunity-contact");

  await getButton(page, t("common.back")).click();
  await context.setOffline(true);
  await expect(page.getByText(t("common.offline.notice")).first()).toBeVisible();
  await captureScreen("home-offline");
});

test("Home with an empty profile", async ({ page, server, openApp, captureScreen }) => {
  await insertSeedOpportunities(server);
  await openApp(await createBeneficiary(server, {}));
  await expect(getButton(page, "Coopérative de la Mefou")).toBeVisible();
  await captureScreen("home-empty-profile");
});

test("Home without opportunities or personalisation", async ({
  page,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  await openApp(await createBeneficiary(server, PROFILE_FIELDS, { personalisationEnabled: false }));
  await expect(page.getByText(t("opportunities.home.empty.title"))).toBeVisible();
  await captureScreen("home-empty");

  await page.getByRole("radio", { name: t("enums.opportunityTypePlural.job") }).click();
  await expect(page.getByText(t("opportunities.home.emptyType.title"))).toBeVisible();
  await captureScreen("home-empty-type");
});

test("Home loading and failing", async ({ page, server, t, openApp, captureScreen }) => {
  const sendRefusal = await deferRefusal(page, "**/me/recommendations*");
  await openApp(await createBeneficiary(server, PROFILE_FIELDS));
  await expect(page.getByText(t("opportunities.home.welcome"))).toBeVisible();
  await captureScreen("home-loading");

  sendRefusal();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("home-error");

  await page.context().setOffline(true);
  await expect(page.getByRole("heading", { name: t("common.offline.title") })).toBeVisible();
  await captureScreen("home-offline-no-data");
});

test("long texts and missing skills", async ({ page, server, t, openApp, captureScreen }) => {
  await insertSeedOpportunities(server);
  await createOpportunity(server.context, {
    titleFr: LONG_TITLE,
    titleEn: "",
    organiser: "Groupement interprofessionnel des énergies renouvelables",
    region: "far_north",
    town: "Kousséri",
    deadline: "2099-09-28",
    minEducation: "primary",
    sectors: ["construction"],
    skills: ["welding", "driving", "electrical_wiring", "solar_installation", "water_systems"],
  });

  await openApp(
    await createBeneficiary(server, {
      ...PROFILE_FIELDS,
      fullName: LONG_NAME,
      region: "far_north",
    }),
  );
  await expect(getButton(page, "Groupement")).toBeVisible();
  await captureScreen("home-long-text");

  await getButton(page, "Groupement").click();
  await expect(page.getByText(t("opportunities.skills.missingTitle"))).toBeVisible();
  await captureScreen("opportunity-long-text");
  await page
    .getByRole("img", { name: t("opportunityCard.score", { score: 88 }) })
    .evaluate((ring) => ring.scrollIntoView());
  await captureScreen("opportunity-factors");
  await scrollToHeading(page, t("opportunities.detail.skillsRequired"));
  await captureScreen("opportunity-missing-skills");

  await page.context().setOffline(true);
  await getButton(page, t("opportunities.skills.add")).last().click();
  await expect(page.getByText(t("opportunities.skills.inProfile"))).toBeVisible();
  await captureScreen("opportunity-skill-pending");
});

test("detail loading and closed, on a read-only account", async ({
  page,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  const sendRefusal = await deferRefusal(page, DETAIL_URL_PATTERN, 404, "not_found");
  await createOpportunity(server.context);
  await openApp(await createBeneficiary(server, {}, { deletionRequestedAt: server.clock.now() }));
  await expect(getButton(page, "Ateliers du Wouri")).toBeVisible();
  await captureScreen("home-read-only");

  await getButton(page, "Ateliers du Wouri").click();
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
  await captureScreen("opportunity-loading");

  sendRefusal();
  await expect(page.getByText(t("opportunities.detail.unavailable.title"))).toBeVisible();
  await captureScreen("opportunity-unavailable");
});

test("detail failing and offline", async ({ page, server, t, openApp, captureScreen }) => {
  await refuseRoute(page, DETAIL_URL_PATTERN, 503, "service_unavailable");
  await createOpportunity(server.context);
  await openApp(await createBeneficiary(server, {}));
  await getButton(page, "Ateliers du Wouri").click();
  await scrollToHeading(page, t("common.loadFailed"));
  await captureScreen("opportunity-error");

  await page.context().setOffline(true);
  await scrollToHeading(page, t("common.offline.title"));
  await captureScreen("opportunity-offline-no-data");
});

test.describe("in another time zone", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("a training that matches weakly", async ({ page, server, t, openApp, captureScreen }) => {
    await createOpportunity(server.context, {
      type: "training",
      titleFr: "Pâtisserie et boulangerie",
      titleEn: "Pastry and baking",
      region: "centre",
      town: "Yaoundé",
      deadline: "2099-02-28",
      minEducation: "bachelor",
      skills: ["baking"],
    });
    await openApp(await createBeneficiary(server, PROFILE_FIELDS));
    await getButton(page, "Ateliers du Wouri").click();
    await expect(page.getByText(t("opportunities.skills.taughtHere"))).toBeVisible();
    await captureScreen("opportunity-time-zone");
  });
});

test("search loading and failing", async ({ page, server, t, openApp, captureScreen }) => {
  const sendRefusal = await deferRefusal(page, /\/opportunities\?/);
  await openApp(await createBeneficiary(server, PROFILE_FIELDS));
  await getButton(page, t("opportunities.search.label")).click();
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
  await captureScreen("search-loading");

  sendRefusal();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("search-error");
});

test("search", async ({ page, context, server, t, openApp, captureScreen }) => {
  await insertSeedOpportunities(server);
  await openApp(await createBeneficiary(server, PROFILE_FIELDS));
  await getButton(page, t("opportunities.search.label")).click();
  await page.getByRole("textbox").fill("yaounde");
  await expect(getButton(page, "Net Services Mfoundi")).toBeVisible();
  await captureScreen("search-results");

  await getButton(page, t("map.allRegions")).click();
  await captureScreen("search-region");
  await page.getByRole("radio", { name: t("enums.region.adamawa") }).click();
  await expect(page.getByText(t("opportunities.search.emptyFilter.title"))).toBeVisible();
  await captureScreen("search-empty-filter");

  await getButton(page, t("opportunities.search.emptyFilter.action")).click();
  await page.getByRole("textbox").fill("astronaute");
  await expect(page.getByText(t("opportunities.search.emptyText.message"))).toBeVisible();
  await captureScreen("search-empty-text");

  await context.setOffline(true);
  await getButton(page, t("opportunities.search.emptyText.action")).click();
  await expect(getButton(page, "Ateliers du Wouri")).toBeVisible();
  await captureScreen("search-offline");
});
