import { createOpportunity, createUser } from "../../backend/dev/factories.ts";
import { getButton, openTab, pressButton } from "../support/controls.ts";
import { LONG_NAME } from "../support/longText.ts";
import { deferRefusal, refuseRoute } from "../support/network.ts";
import { createBeneficiary } from "../support/requestScenario.ts";
import { expect, test } from "../support/screenFixtures.ts";

const PHONE_ACCOUNT = { authId: "+237671234567" };

test("profile setup", async ({ page, server, t, openApp, captureScreen }) => {
  await createOpportunity(server.context, { skills: ["welding", "driving"] });
  await createOpportunity(server.context, { skills: ["welding"] });
  await openApp(await createUser(server.context));
  await expect(page.getByText(t("profile.identity.title"))).toBeVisible();
  await captureScreen("profile-setup-1");

  await pressButton(page, t("common.continue"));
  await expect(page.getByText(t("profile.errors.category"))).toBeVisible();
  await captureScreen("profile-setup-1-errors");

  await page.getByLabel(t("profile.identity.fullName")).fill("Aïcha Ngono");
  await page.getByRole("radio", { name: t("enums.category.diaspora") }).click();
  await pressButton(page, t("profile.identity.plannedRegion"));
  await captureScreen("profile-setup-1-region");
  await page.getByRole("radio", { name: "Littoral" }).click();
  // In a browser, a sheet holds the focus until it has closed, then scrolls back to its field.
  await expect(getButton(page, t("profile.identity.plannedRegion"))).toBeFocused();
  await pressButton(page, t("profile.identity.birthYear"));
  await page.getByTestId("date-picker").fill(String(new Date().getFullYear() - 17));
  await pressButton(page, t("common.confirm"));
  await pressButton(page, t("common.continue"));
  await expect(page.getByText(t("profile.errors.guardianConsent"))).toBeInViewport();
  await captureScreen("profile-setup-1-guardian");

  await page.getByRole("checkbox").click();
  await pressButton(page, t("common.continue"));
  await page.getByRole("radio", { name: t("enums.educationLevel.secondary") }).click();
  await captureScreen("profile-setup-2");
  await page.getByRole("checkbox", { name: /Bâtiment|Construction/ }).click();
  await page.getByRole("checkbox", { name: "Transport" }).click();
  await captureScreen("profile-setup-2-sectors");

  await pressButton(page, t("common.continue"));
  await page.getByRole("checkbox", { name: /Soudure|Welding/ }).click();
  await page.getByRole("checkbox", { name: /^(Conduite|Driving)$/ }).click();
  await expect(page.getByText(t("profile.skills.chooseTypeAdvice"))).toBeVisible();
  await captureScreen("profile-setup-3");
  await page.getByRole("checkbox", { name: t("profile.skills.types.job") }).click();
  await page.getByRole("checkbox", { name: t("enums.region.south_west") }).click();
  await expect(page.getByText(t("profile.skills.strongMatchCount", { count: 2 }))).toBeVisible();
  await captureScreen("profile-setup-3-preferences");

  await page.getByLabel(t("catalog.searchLabel")).fill("repar");
  await captureScreen("profile-setup-3-search");
  await page.getByLabel(t("catalog.searchLabel")).fill("Pilotage de drone");
  await captureScreen("profile-setup-3-no-result");
  await pressButton(page, t("catalog.browse"));
  await captureScreen("profile-skills-sectors");
  await pressButton(page, /Coiffure|Hair/);
  await captureScreen("profile-skills-sector");
});

test("Profile tab with a change that is pending, then refused", async ({
  page,
  context,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  const user = await createBeneficiary(
    server,
    { skills: ["welding", "driving"], preferredTypes: ["job"] },
    PHONE_ACCOUNT,
  );
  await openApp(user);
  await openTab(page, t("common.tabs.Profile"));
  await captureScreen("profile-tab");

  await pressButton(page, t("profile.identity.name"));
  await context.setOffline(true);
  await page.getByLabel(t("profile.identity.fullName")).fill(LONG_NAME);
  await captureScreen("profile-tab-edit-offline");
  await pressButton(page, t("common.back"));
  await captureScreen("profile-tab-edit-discard");
  await pressButton(page, t("common.discard.cancel"));
  await page.getByRole("button", { name: t("common.save"), exact: true }).click();
  await expect(page.getByRole("heading", { name: LONG_NAME })).toBeVisible();
  await captureScreen("profile-tab-pending");

  await refuseRoute(page, "**/me/profile", 422, "validation_failed");
  await context.setOffline(false);
  await expect(page.getByText(t("profile.unsent.title"))).toBeVisible();
  await captureScreen("profile-tab-refused");
});

test("Profile tab while loading, after an error and without a profile", async ({
  page,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  await refuseRoute(page, "**/me/profile", 503, "service_unavailable");
  await openApp(await createUser(server.context, PHONE_ACCOUNT));
  await openTab(page, t("common.tabs.Profile"));
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("profile-tab-error");

  const pendingRoutes = [];
  await page.route("**/me/profile", (route) => pendingRoutes.push(route));
  await pressButton(page, t("common.retry"));
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("profile-tab-loading");

  await pendingRoutes[0].continue();
  await expect(page.getByText(t("profile.empty.title"))).toBeVisible();
  await captureScreen("profile-tab-empty");
});

test("Profile tab offline with nothing cached", async ({
  page,
  context,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  await page.route("**/me/profile", (route) => route.abort());
  await openApp(await createUser(server.context, PHONE_ACCOUNT));
  await openTab(page, t("common.tabs.Profile"));
  await context.setOffline(true);
  await expect(page.getByText(t("common.offline.title")).last()).toBeVisible();
  await captureScreen("profile-tab-offline");
});

test("catalog while loading and after an error", async ({
  page,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  const sendRefusal = await deferRefusal(page, "**/catalog");
  await openApp(await createBeneficiary(server));
  await openTab(page, t("common.tabs.Profile"));
  await pressButton(page, t("profile.skills.name"));
  await page.getByRole("progressbar").scrollIntoViewIfNeeded();
  await captureScreen("profile-skills-loading");

  sendRefusal();
  await page.getByText(t("catalog.loadFailed")).scrollIntoViewIfNeeded();
  await captureScreen("profile-skills-error");
});

test("skill limit", async ({ page, server, t, openApp, captureScreen }) => {
  const user = await createBeneficiary(server);
  await openApp(user);
  await openTab(page, t("common.tabs.Profile"));
  await pressButton(page, t("profile.skills.name"));
  await expect(page.getByText(t("profile.skills.suggestions"))).toBeVisible();
  for (let skillCount = 1; skillCount <= 16; skillCount++) {
    await page.getByRole("checkbox", { checked: false }).first().click();
  }
  await expect(page.getByText(t("catalog.limitReached", { max: 15 }))).toBeInViewport();
  await captureScreen("profile-skills-limit");
});

test("read-only profile", async ({ page, server, t, openApp, captureScreen }) => {
  const user = await createBeneficiary(server, {}, { deletionRequestedAt: new Date() });
  await openApp(user);
  await openTab(page, t("common.tabs.Profile"));
  await pressButton(page, t("profile.identity.name"));
  await expect(page.getByText(t("profile.identity.title"))).toBeVisible();
  await captureScreen("profile-tab-read-only");
});
