import { createUser } from "../../backend/dev/factories.ts";
import { createRequest } from "../../backend/dev/requestFactories.ts";
import { seedAccounts } from "../../backend/dev/seed/accounts.ts";
import { seedRequests } from "../../backend/dev/seed/requests.ts";
import { getButton, openTab, pressButton } from "../support/controls.ts";
import { LONG_NAME } from "../support/longText.ts";
import { deferRefusal } from "../support/network.ts";
import { createBeneficiary } from "../support/requestScenario.ts";
import { expect, test } from "../support/screenFixtures.ts";

async function seedStaffUser({ context }, accountName) {
  const accounts = await seedAccounts(context);
  await seedRequests(context, accounts);
  return accounts[accountName];
}

test("an advisor's inbox", async ({ page, context, server, t, openApp, captureScreen }) => {
  await openApp(await seedStaffUser(server, "advisor"));
  await expect(page.getByText("Blaise Tchoupo")).toBeVisible();
  await captureScreen("staff-inbox");

  await pressButton(page, t("staff.inbox.filterByTheme"));
  await captureScreen("staff-inbox-themes");
  await page.getByRole("radio", { name: t("enums.theme.wellbeing") }).click();
  await page.getByRole("radio", { name: t("staff.inbox.stateFilter.resolved") }).click();
  await expect(page.getByText(t("staff.inbox.noResult.title"))).toBeVisible();
  await captureScreen("staff-inbox-no-result");

  await pressButton(page, t("staff.inbox.noResult.action"));
  await pressButton(page, "Blaise Tchoupo");
  await expect(page.getByRole("textbox")).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await context.setOffline(true);
  await pressButton(page, t("support.actions.record_call.label"));
  await captureScreen("staff-thread-call-confirmation");
  await pressButton(page, t("support.actions.record_call.confirm"));
  await page.getByText(t("support.queued.call")).scrollIntoViewIfNeeded();
  await captureScreen("staff-thread-call-pending");
  await pressButton(page, t("common.back"));
  await expect(getButton(page, t("common.writeStatus.pending"))).toBeVisible();
  await captureScreen("staff-inbox-offline");

  await page.getByRole("radio", { name: t("staff.inbox.stateFilter.assigned") }).click();
  await expect(page.getByText(t("common.offline.message"))).toBeVisible();
  await captureScreen("staff-inbox-offline-no-data");
});

/** Adds a request with a long name, whose advisor has a long name and is deactivated. */
async function seedCoordinator(server) {
  const formerAdvisor = await createUser(server.context, {
    role: "advisor",
    authId: "+237670000070",
    staffName: LONG_NAME,
    isActive: false,
  });
  const owner = await createBeneficiary(server, { fullName: LONG_NAME });
  await createRequest(server.context, owner, {
    advisorId: formerAdvisor.id,
    createdAt: new Date(Date.now() - 60 * 3_600_000),
  });
  return seedStaffUser(server, "coordinator");
}

async function openTeam(page, t) {
  await openTab(page, t("common.tabs.Assign"));
  await pressButton(page, t("staff.assignment.openTeam"));
}

test("a coordinator's inbox and assignment", async ({
  page,
  context,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  await openApp(await seedCoordinator(server));
  await expect(page.getByText("Moussa Hamadou")).toBeVisible();
  await captureScreen("staff-inbox-coordinator");

  await openTab(page, t("common.tabs.Assign"));
  const requestCard = getButton(page, t("staff.assignment.previousAdvisor", { name: LONG_NAME }));
  await expect(requestCard).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await captureScreen("staff-assignment");

  await requestCard.click();
  const assignButton = getButton(page, t("staff.picker.assignTo", { name: "Paul" }));
  await expect(assignButton).toBeVisible();
  await captureScreen("staff-assignment-sheet");

  await context.setOffline(true);
  await assignButton.click();
  await page.getByRole("dialog").getByText(t("errors.network_error")).scrollIntoViewIfNeeded();
  await captureScreen("staff-assignment-offline");
});

test("assignment without an advisor", async ({ page, server, t, openApp, captureScreen }) => {
  await createRequest(server.context, await createBeneficiary(server));
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await pressButton(page, "Aïcha Ngono");
  await pressButton(page, t("support.staff.assign"));
  await expect(page.getByText(t("staff.picker.empty"))).toBeVisible();
  await captureScreen("staff-assignment-no-advisor");
});

test("the team and its form", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await seedCoordinator(server));
  await openTeam(page, t);
  await expect(page.getByText("wellbeing@sanaga.example")).toBeVisible();
  await captureScreen("staff-team");

  await pressButton(page, t("staff.team.add"));
  await expect(page.getByText(t("staff.form.add.title"))).toBeVisible();
  await captureScreen("staff-team-add");
  await pressButton(page, t("staff.form.add.submit"));
  await expect(page.getByText(t("auth.invalidPhone"))).toBeVisible();
  await captureScreen("staff-team-add-errors");

  await getButton(page, t("common.close")).first().click();
  await pressButton(page, t("staff.team.deactivated"));
  await expect(page.getByText(t("staff.form.deactivatedNotice"))).toBeVisible();
  await captureScreen("staff-team-deactivated");

  await getButton(page, t("common.close")).first().click();
  await pressButton(page, /^Paul Etoundi/);
  await expect(page.getByText(t("staff.form.fixedIdentifierHint"))).toBeVisible();
  await captureScreen("staff-team-edit");
  await page.getByRole("radio", { name: t("staff.form.roleHint.coordinator") }).click();
  await getButton(page, t("staff.deactivate.label")).scrollIntoViewIfNeeded();
  await captureScreen("staff-team-role-change");
  await pressButton(page, t("staff.deactivate.label"));
  await captureScreen("staff-team-deactivate");
});

test("the team while loading and failed", async ({ page, server, t, openApp, captureScreen }) => {
  const sendRefusal = await deferRefusal(page, "**/coordinator/staff");
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await openTeam(page, t);
  await captureScreen("staff-team-loading");

  sendRefusal();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("staff-team-error");
});

test("loading, error and empty staff lists", async ({
  page,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  const isInboxUrl = (url) => url.pathname === "/requests";
  const sendRefusal = await deferRefusal(page, isInboxUrl);
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await expect(page.getByText(t("staff.inbox.teamWaiting_zero"))).toBeVisible();
  await captureScreen("staff-inbox-loading");

  sendRefusal();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("staff-inbox-error");

  await page.unroute(isInboxUrl);
  await pressButton(page, t("common.retry"));
  await expect(page.getByText(t("staff.inbox.empty.title"))).toBeVisible();
  await captureScreen("staff-inbox-empty");

  await openTab(page, t("common.tabs.Assign"));
  await expect(page.getByText(t("staff.assignment.emptyTitle"))).toBeVisible();
  await captureScreen("staff-assignment-empty");
});

test("assignment and team without data", async ({
  page,
  context,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  const sendRefusal = await deferRefusal(page, "**/coordinator/unassigned-requests");
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await openTab(page, t("common.tabs.Assign"));
  await captureScreen("staff-assignment-loading");

  sendRefusal();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("staff-assignment-error");

  await context.setOffline(true);
  await pressButton(page, t("staff.assignment.openTeam"));
  await expect(getButton(page, t("staff.team.add"))).toBeVisible();
  await expect(page.getByText(t("common.offline.message")).last()).toBeVisible();
  await captureScreen("staff-team-offline");
});

test("the reassignment sheet", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await seedStaffUser(server, "coordinator"));
  await pressButton(page, "Blaise Tchoupo");
  await pressButton(page, t("support.staff.reassign"));
  await expect(page.getByText(t("staff.picker.assignTo", { name: "Clarisse" }))).toBeVisible();
  await captureScreen("staff-reassign");
});
