import { createProfile, createUser } from "../../backend/dev/factories.ts";
import { createRequest } from "../../backend/dev/requestFactories.ts";
import { seedAccounts } from "../../backend/dev/seed/accounts.ts";
import { seedRequests } from "../../backend/dev/seed/requests.ts";
import { updateUser } from "../../backend/src/modules/users/repository.ts";
import { expect, test } from "../support/screenFixtures.ts";

const LONG_NAME =
  "Marie-Christelle Bernadette Ngo Bassong Epse Tchoumi Nkoulou Mbarga Atangana Eto";

async function seedStaffUser({ context }, accountName, locale) {
  const accounts = await seedAccounts(context);
  await seedRequests(context, accounts);
  const changes = { language: locale.slice(0, 2) };
  await updateUser(context.database, accounts[accountName].id, changes);
  return { ...accounts[accountName], ...changes };
}

test("an advisor's inbox", async ({ page, context, server, locale, t, openApp, captureScreen }) => {
  await openApp(await seedStaffUser(server, "advisor", locale));
  await expect(page.getByText("Blaise Tchoupo")).toBeVisible();
  await captureScreen("staff-inbox");

  await page.getByRole("button", { name: t("staff.inbox.filterByTheme") }).click();
  await captureScreen("staff-inbox-themes");
  await page.getByRole("radio", { name: t("enums.theme.wellbeing") }).click();
  await page.getByRole("radio", { name: t("staff.inbox.stateFilter.resolved") }).click();
  await expect(page.getByText(t("staff.inbox.noResult.title"))).toBeVisible();
  await captureScreen("staff-inbox-no-result");

  await page.getByRole("button", { name: t("staff.inbox.noResult.action") }).click();
  await context.setOffline(true);
  await expect(page.getByText(t("common.offline.notice"))).toBeVisible();
  await captureScreen("staff-inbox-offline");
});

test("a coordinator's inbox, assignment and team", async ({
  page,
  server,
  locale,
  t,
  openApp,
  captureScreen,
}) => {
  const formerAdvisor = await createUser(server.context, {
    role: "advisor",
    staffName: LONG_NAME,
    isActive: false,
  });
  const owner = await createUser(server.context);
  await createProfile(server.context, owner, { fullName: LONG_NAME });
  await createRequest(server.context, owner, {
    advisorId: formerAdvisor.id,
    createdAt: new Date(Date.now() - 60 * 3_600_000),
  });
  await openApp(await seedStaffUser(server, "coordinator", locale));
  await expect(page.getByText("Moussa Hamadou")).toBeVisible();
  await captureScreen("staff-inbox-coordinator");

  await page.getByRole("tab", { name: t("common.tabs.Assign") }).click();
  const assignButton = page.getByRole("button", {
    name: t("staff.picker.assignTo", { name: "Clarisse" }),
  });
  await expect(assignButton).toBeVisible();
  await captureScreen("staff-assignment");
  await assignButton.click();
  await expect(page.getByText(t("staff.picker.assignTo", { name: "Paul" }))).toBeVisible();
  await captureScreen("staff-assignment-long-name");

  await page.getByRole("button", { name: t("staff.assignment.openTeam") }).click();
  await expect(page.getByText("wellbeing@sanaga.example")).toBeVisible();
  await captureScreen("staff-team");

  await page.getByRole("button", { name: t("staff.team.add") }).click();
  await expect(page.getByText(t("staff.form.add.title"))).toBeVisible();
  await captureScreen("staff-team-add");
  await page.getByRole("button", { name: t("staff.form.add.submit") }).click();
  await expect(page.getByText(t("auth.invalidPhone"))).toBeVisible();
  await captureScreen("staff-team-add-errors");

  await page
    .getByRole("button", { name: t("common.close") })
    .first()
    .click();
  await page.getByRole("button", { name: /^Paul Etoundi/ }).click();
  await expect(page.getByText(t("staff.form.fixedIdentifierHint"))).toBeVisible();
  await captureScreen("staff-team-edit");
  await page.getByRole("button", { name: t("staff.deactivate.label") }).click();
  await captureScreen("staff-team-deactivate");
});

test("loading, error and empty staff lists", async ({
  page,
  server,
  locale,
  t,
  openApp,
  captureScreen,
}) => {
  const isInboxUrl = (url) => url.pathname === "/requests";
  let releaseResponses;
  const released = new Promise((resolve) => (releaseResponses = resolve));
  await page.route(isInboxUrl, async (route) => {
    await released;
    await route.fulfill({ status: 503, json: { code: "service_unavailable" } });
  });
  await openApp(
    await createUser(server.context, { role: "coordinator", language: locale.slice(0, 2) }),
  );
  await expect(page.getByText(t("staff.inbox.teamWaiting_zero"))).toBeVisible();
  await captureScreen("staff-inbox-loading");

  releaseResponses();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("staff-inbox-error");

  await page.unroute(isInboxUrl);
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByText(t("staff.inbox.empty.title"))).toBeVisible();
  await captureScreen("staff-inbox-empty");

  await page.getByRole("tab", { name: t("common.tabs.Assign") }).click();
  await expect(page.getByText(t("staff.assignment.emptyTitle"))).toBeVisible();
  await captureScreen("staff-assignment-empty");
});

test("the reassignment sheet", async ({ page, server, locale, t, openApp, captureScreen }) => {
  await openApp(await seedStaffUser(server, "coordinator", locale));
  await page.getByRole("button", { name: "Blaise Tchoupo" }).click();
  await page.getByRole("button", { name: t("support.staff.reassign") }).click();
  await expect(page.getByText(t("staff.picker.assignTo", { name: "Clarisse" }))).toBeVisible();
  await captureScreen("staff-reassign");
});
