import { createOpportunity } from "../../backend/dev/factories.ts";
import { seedAccounts } from "../../backend/dev/seed/accounts.ts";
import { seedApplications } from "../../backend/dev/seed/applications.ts";
import { seedOpportunities } from "../../backend/dev/seed/opportunities.ts";
import { opportunities } from "../../backend/src/db/tables/opportunities.ts";
import { createApplication } from "../../backend/src/modules/applications/service.ts";
import { incrementOpportunitySetVersion } from "../../backend/src/modules/opportunities/repository.ts";
import { updateUser } from "../../backend/src/modules/users/repository.ts";
import { getButton, openTab, pressButton } from "../support/controls.ts";
import { LONG_NAME, LONG_TITLE } from "../support/longText.ts";
import { deferRefusal } from "../support/network.ts";
import { createBeneficiary } from "../support/requestScenario.ts";
import { expect, test } from "../support/screenFixtures.ts";

// The captures show day counts, which must not change during a test.
test.beforeEach(async ({ page, server }) => {
  server.clock.setTime("2027-03-10T12:00:00+01:00");
  await page.clock.setSystemTime(server.clock.now());
});

async function seedTracker({ context }) {
  const accounts = await seedAccounts(context);
  await seedOpportunities(context, accounts);
  await seedApplications(context, accounts);
  return accounts.establishedBeneficiary;
}

async function closeAllOpportunities({ context: { database } }) {
  await database.update(opportunities).set({ status: "closed" });
  await incrementOpportunitySetVersion(database);
}

function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

test("applications and favourites", async ({
  page,
  context,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  await openApp(await seedTracker(server));
  await openTab(page, t("common.tabs.Tracker"));
  await expectText(page, t("tracker.interview.inDays", { dayCount: 4 }));
  await captureScreen("tracker-list");

  await page
    .getByRole("checkbox", { name: t("tracker.list.groups.applied", { count: 2 }) })
    .click();
  await captureScreen("tracker-list-filtered");

  await page.getByRole("radio", { name: t("tracker.sections.favourites") }).click();
  await context.setOffline(true);
  await expectText(page, t("common.offline.notice"));
  await captureScreen("tracker-list-favourites-offline");
});

test("application detail", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await seedTracker(server));
  await openTab(page, t("common.tabs.Tracker"));
  await pressButton(page, t("tracker.interview.inDays", { dayCount: 4 }));
  await expectText(page, t("tracker.reminder.label"));
  await captureScreen("tracker-detail-interview");

  await pressButton(page, t("tracker.interview.edit"));
  await captureScreen("tracker-detail-interview-form");
  await pressButton(page, t("common.close"));

  await page
    .getByRole("textbox", { name: t("tracker.note.label") })
    .fill("Demander M. Eboa à l’accueil.");
  await page.getByText(t("tracker.detail.contact")).scrollIntoViewIfNeeded();
  await captureScreen("tracker-detail-note");
  await pressButton(page, t("tracker.note.save"));
  await expectText(page, t("tracker.note.saved"));

  await pressButton(page, t("tracker.detail.updateStatus"));
  await captureScreen("tracker-detail-status");
  await page.getByRole("radio", { name: t("tracker.statusHint.accepted") }).click();
  await expectText(page, t("tracker.accepted.title"));
  await captureScreen("tracker-detail-accepted");

  await pressButton(page, t("tracker.detail.updateStatus"));
  await page.getByRole("radio", { name: t("tracker.statusHint.rejected") }).click();
  await expectText(page, t("tracker.rejected.suggestions"));
  await captureScreen("tracker-detail-rejected");

  await pressButton(page, t("tracker.detail.remove"));
  await captureScreen("tracker-detail-remove");
});

async function selectDate(page, t, text) {
  await pressButton(page, new RegExp(`^${t("tracker.interview.date")},`));
  await page.getByTestId("date-picker").fill(text);
  await pressButton(page, t("common.confirm"));
}

test("interview with long texts", async ({ page, server, t, openApp, captureScreen }) => {
  const user = await createBeneficiary(server);
  const opportunity = await createOpportunity(server.context, {
    titleFr: LONG_TITLE,
    titleEn: "",
    organiser: LONG_NAME,
  });
  await createApplication(server.context, user, { opportunityId: opportunity.id });
  await openApp(user);
  await openTab(page, t("common.tabs.Tracker"));
  await pressButton(page, LONG_TITLE);
  await pressButton(page, t("tracker.detail.updateStatus"));
  await page.getByRole("radio", { name: t("tracker.statusHint.interview") }).click();
  await expectText(page, t("tracker.interview.introduction"));
  await captureScreen("tracker-interview-form-empty");

  await pressButton(page, t("common.save"));
  await getButton(page, t("tracker.interview.add")).scrollIntoViewIfNeeded();
  await captureScreen("tracker-interview-no-date");

  await pressButton(page, t("tracker.interview.add"));
  await selectDate(page, t, "2027-03-08");
  await pressButton(page, t("common.save"));
  await page.getByText(t("tracker.interview.pastHint")).scrollIntoViewIfNeeded();
  await captureScreen("tracker-interview-past");

  await pressButton(page, t("tracker.interview.edit"));
  await selectDate(page, t, "2027-03-11");
  await pressButton(page, t("common.save"));
  await page
    .getByRole("textbox", { name: t("tracker.note.label") })
    .fill(`${LONG_TITLE}. `.repeat(5));
  await page.getByText(t("tracker.note.tooLong", { max: 500 })).scrollIntoViewIfNeeded();
  await captureScreen("tracker-detail-note-too-long");

  await pressButton(page, t("common.back"));
  await expectText(page, t("tracker.interview.tomorrow"));
  await captureScreen("tracker-list-long-title");
  await page.getByRole("checkbox", { name: t("tracker.list.groups.ended", { count: 0 }) }).click();
  await captureScreen("tracker-list-no-result");
});

test.describe("outside Cameroon", () => {
  test.use({ timezoneId: "America/Toronto" });

  test("interview form", async ({ page, server, t, openApp, captureScreen }) => {
    await openApp(await seedTracker(server));
    await openTab(page, t("common.tabs.Tracker"));
    await pressButton(page, t("tracker.interview.inDays", { dayCount: 4 }));
    await pressButton(page, t("tracker.interview.edit"));
    await expectText(page, t("tracker.interview.phoneTimeHint"));
    await captureScreen("tracker-interview-form-abroad");
  });
});

test("notifications refused", async ({ page, server, t, openApp, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem("preview:notificationPermission", "denied"));
  await openApp(await seedTracker(server));
  await openTab(page, t("common.tabs.Tracker"));
  await pressButton(page, t("tracker.interview.inDays", { dayCount: 4 }));
  await expectText(page, t("tracker.reminder.denied"));
  await captureScreen("tracker-detail-notifications-refused");
});

test("read-only application", async ({ page, server, t, openApp, captureScreen }) => {
  const user = await seedTracker(server);
  await updateUser(server.context.database, user.id, { deletionRequestedAt: server.clock.now() });
  await openApp(user);
  await openTab(page, t("common.tabs.Tracker"));
  await pressButton(page, t("tracker.list.askForNews", { dayCount: 15 }));
  await expectText(page, t("tracker.history.title"));
  await captureScreen("tracker-detail-read-only");
});

test("loading, error and empty lists", async ({ page, server, t, openApp, captureScreen }) => {
  const sendRefusal = await deferRefusal(page, "**/me/applications");
  await openApp(await createBeneficiary(server, { preferredTypes: ["job"] }));
  await openTab(page, t("common.tabs.Tracker"));
  await captureScreen("tracker-list-loading");

  sendRefusal();
  await expectText(page, t("common.loadFailed"));
  await captureScreen("tracker-list-error");

  await page.unroute("**/me/applications");
  await pressButton(page, t("common.retry"));
  await expectText(page, t("tracker.list.emptyTitle"));
  await captureScreen("tracker-list-empty");

  await page.getByRole("radio", { name: t("tracker.sections.favourites") }).click();
  await expectText(page, t("tracker.favourites.emptyTitle"));
  await captureScreen("tracker-list-favourites-empty");
});

test("lists that were never loaded", async ({
  page,
  context,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  const sendRefusal = await deferRefusal(page, /\/me\/(applications|favourites)$/);
  await openApp(await createBeneficiary(server, { preferredTypes: ["job"] }));
  await openTab(page, t("common.tabs.Tracker"));
  await page.getByRole("radio", { name: t("tracker.sections.favourites") }).click();
  sendRefusal();
  await expectText(page, t("common.loadFailed"));
  await captureScreen("tracker-list-favourites-error");

  await context.setOffline(true);
  await page.getByRole("radio", { name: t("tracker.sections.applications") }).click();
  await expectText(page, t("common.offline.message"));
  await captureScreen("tracker-list-unavailable");
});

test("pending and refused application", async ({
  page,
  context,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  await createOpportunity(server.context, { titleFr: LONG_TITLE, titleEn: "" });
  await openApp(await createBeneficiary(server, { preferredTypes: ["job"] }));
  await pressButton(page, t("tracker.favourites.add"));
  await pressButton(page, LONG_TITLE);
  await expectText(page, t("tracker.apply.action"));
  await context.setOffline(true);
  await pressButton(page, t("tracker.apply.action"));
  await expectText(page, t("tracker.apply.done"));
  await captureScreen("tracker-sync-applied");

  await pressButton(page, t("common.back"));
  await openTab(page, t("common.tabs.Tracker"));
  await captureScreen("tracker-sync-pending");

  await closeAllOpportunities(server);
  await context.setOffline(false);
  await expectText(page, t("errors.opportunity_closed"));
  await captureScreen("tracker-sync-refused");

  await pressButton(page, LONG_TITLE);
  await captureScreen("tracker-sync-refused-detail");
  await pressButton(page, t("sync.review"));
  await captureScreen("tracker-sync-sheet");
  await pressButton(page.getByRole("dialog"), t("sync.discard"));
  await getButton(page, t("sync.keep")).scrollIntoViewIfNeeded();
  await captureScreen("tracker-sync-discard-question");
  await pressButton(page, t("sync.discardConfirm"));
  await captureScreen("tracker-sync-discarded");

  await pressButton(page, t("tracker.detail.missingAction"));
  await page.getByRole("radio", { name: t("tracker.sections.favourites") }).click();
  await pressButton(page, LONG_TITLE);
  await expectText(page, t("tracker.apply.closedReason"));
  await captureScreen("tracker-sync-closed");
});
