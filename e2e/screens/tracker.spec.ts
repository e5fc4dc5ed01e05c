import { createOpportunity, createProfile, createUser } from "../../backend/dev/factories.ts";
import { seedAccounts } from "../../backend/dev/seed/accounts.ts";
import { seedApplications } from "../../backend/dev/seed/applications.ts";
import { seedOpportunities } from "../../backend/dev/seed/opportunities.ts";
import { opportunities } from "../../backend/src/db/tables/opportunities.ts";
import { incrementOpportunitySetVersion } from "../../backend/src/modules/opportunities/repository.ts";
import { updateUser } from "../../backend/src/modules/users/repository.ts";
import { expect, test } from "../support/screenFixtures.ts";

const LONG_TITLE =
  "Technicien ou technicienne de maintenance des installations solaires et des pompes à eau des villages de l’Extrême-Nord.";

async function seedTracker({ context }, locale) {
  const accounts = await seedAccounts(context);
  await seedOpportunities(context, accounts);
  await seedApplications(context, accounts);
  const language = locale.slice(0, 2);
  await updateUser(context.database, accounts.establishedBeneficiary.id, { language });
  return { ...accounts.establishedBeneficiary, language };
}

async function createBeneficiary({ context }, locale) {
  const user = await createUser(context, { language: locale.slice(0, 2) });
  await createProfile(context, user, { preferredTypes: ["job"] });
  return user;
}

async function closeAllOpportunities({ context: { database } }) {
  await database.update(opportunities).set({ status: "closed" });
  await incrementOpportunitySetVersion(database);
}

function pressControl(page, name, role = "button") {
  return page.getByRole(role, { name }).click();
}

function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

test("applications and favourites", async ({
  page,
  context,
  server,
  locale,
  t,
  openApp,
  captureScreen,
}) => {
  await openApp(await seedTracker(server, locale));
  await pressControl(page, t("common.tabs.Tracker"), "tab");
  await expectText(page, t("tracker.interview.inDays", { dayCount: 4 }));
  await captureScreen("tracker-list");

  await pressControl(page, t("tracker.list.groups.applied"), "checkbox");
  await captureScreen("tracker-list-filtered");

  await pressControl(page, t("tracker.sections.favourites"), "radio");
  await context.setOffline(true);
  await expectText(page, t("common.offline.notice"));
  await captureScreen("tracker-list-favourites-offline");
});

test("application detail", async ({ page, server, locale, t, openApp, captureScreen }) => {
  await openApp(await seedTracker(server, locale));
  await pressControl(page, t("common.tabs.Tracker"), "tab");
  await pressControl(page, t("tracker.interview.inDays", { dayCount: 4 }));
  await expectText(page, t("tracker.reminder.label"));
  await captureScreen("tracker-detail-interview");

  await pressControl(page, t("tracker.interview.edit"));
  await captureScreen("tracker-detail-interview-form");
  await pressControl(page, t("common.close"));

  await page
    .getByRole("textbox", { name: t("tracker.note.label") })
    .fill("Demander M. Eboa à l’accueil.");
  await page.getByText(t("tracker.detail.contact")).scrollIntoViewIfNeeded();
  await captureScreen("tracker-detail-note");

  await pressControl(page, t("tracker.detail.updateStatus"));
  await captureScreen("tracker-detail-status");
  await pressControl(page, t("tracker.statusHint.accepted"), "radio");
  await expectText(page, t("tracker.accepted.title"));
  await captureScreen("tracker-detail-accepted");

  await pressControl(page, t("tracker.detail.updateStatus"));
  await pressControl(page, t("tracker.statusHint.rejected"), "radio");
  await expectText(page, t("tracker.rejected.suggestions"));
  await captureScreen("tracker-detail-rejected");

  await pressControl(page, t("tracker.detail.remove"));
  await captureScreen("tracker-detail-remove");
});

test("notifications refused", async ({ page, server, locale, t, openApp, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem("preview:notificationPermission", "denied"));
  await openApp(await seedTracker(server, locale));
  await pressControl(page, t("common.tabs.Tracker"), "tab");
  await pressControl(page, t("tracker.interview.inDays", { dayCount: 4 }));
  await expectText(page, t("tracker.reminder.denied"));
  await captureScreen("tracker-detail-notifications-refused");
});

test("read-only application", async ({ page, server, locale, t, openApp, captureScreen }) => {
  const user = await seedTracker(server, locale);
  await updateUser(server.context.database, user.id, { deletionRequestedAt: new Date() });
  await openApp(user);
  await pressControl(page, t("common.tabs.Tracker"), "tab");
  await pressControl(page, t("tracker.list.askForNews", { dayCount: 15 }));
  await expectText(page, t("tracker.history.title"));
  await captureScreen("tracker-detail-read-only");
});

test("loading, error and empty lists", async ({
  page,
  server,
  locale,
  t,
  openApp,
  captureScreen,
}) => {
  let releaseResponses;
  const responseGate = new Promise((resolve) => (releaseResponses = resolve));
  await page.route("**/me/applications", async (route) => {
    await responseGate;
    await route.fulfill({ status: 500, json: { code: "internal_error" } });
  });
  await openApp(await createBeneficiary(server, locale));
  await pressControl(page, t("common.tabs.Tracker"), "tab");
  await captureScreen("tracker-list-loading");

  releaseResponses();
  await expectText(page, t("common.loadFailed"));
  await captureScreen("tracker-list-error");

  await page.unroute("**/me/applications");
  await pressControl(page, t("common.retry"));
  await expectText(page, t("tracker.list.emptyTitle"));
  await captureScreen("tracker-list-empty");

  await pressControl(page, t("tracker.sections.favourites"), "radio");
  await expectText(page, t("tracker.favourites.emptyTitle"));
  await captureScreen("tracker-list-favourites-empty");
});

test("pending and refused application", async ({
  page,
  context,
  server,
  locale,
  t,
  openApp,
  captureScreen,
}) => {
  await createOpportunity(server.context, { titleFr: LONG_TITLE, titleEn: "" });
  await openApp(await createBeneficiary(server, locale));
  await pressControl(page, t("tracker.favourites.add"));
  await pressControl(page, LONG_TITLE);
  await expectText(page, t("tracker.apply.action"));
  await context.setOffline(true);
  await pressControl(page, t("tracker.apply.action"));
  await expectText(page, t("tracker.apply.done"));
  await captureScreen("tracker-sync-applied");

  await pressControl(page, t("common.back"));
  await pressControl(page, t("common.tabs.Tracker"), "tab");
  await captureScreen("tracker-sync-pending");
  await pressControl(page, t("tracker.list.groups.ended"), "checkbox");
  await captureScreen("tracker-list-no-result");
  await pressControl(page, t("tracker.list.groups.ended"), "checkbox");

  await closeAllOpportunities(server);
  await context.setOffline(false);
  await expectText(page, t("errors.opportunity_closed"));
  await captureScreen("tracker-sync-refused");

  await pressControl(page, t("sync.review"));
  await captureScreen("tracker-sync-sheet");
  await pressControl(page, t("common.notNow"));

  await pressControl(page, LONG_TITLE);
  await captureScreen("tracker-sync-refused-detail");
  await pressControl(page, t("sync.discard"));
  await pressControl(page, t("sync.discardConfirm"));
  await captureScreen("tracker-sync-discarded");

  await pressControl(page, t("tracker.detail.missingAction"));
  await pressControl(page, t("tracker.sections.favourites"), "radio");
  await pressControl(page, LONG_TITLE);
  await expectText(page, t("tracker.apply.closedReason"));
  await captureScreen("tracker-sync-closed");
});
