import { createUser } from "../../backend/dev/factories.ts";
import { createRequest } from "../../backend/dev/requestFactories.ts";
import { seedDeletions } from "../../backend/dev/seed/deletions.ts";
import { insertAccessLogEntries } from "../../backend/src/modules/accessLog/repository.ts";
import { openTab } from "../support/controls.ts";
import { LONG_NAME } from "../support/longText.ts";
import { deferRefusal } from "../support/network.ts";
import { enterPin } from "../support/pin.ts";
import { createBeneficiary } from "../support/requestScenario.ts";
import { expect, test as screenTest } from "../support/screenFixtures.ts";

const test = screenTest.extend({
  /** `pressLastButton(key)` presses the last button whose name holds the translation of `key`. */
  async pressLastButton({ page, t }, provideFixture) {
    await provideFixture((key) =>
      page
        .getByRole("button", { name: t(key) })
        .last()
        .click(),
    );
  },

  /** `captureWhenVisible(text, name)` waits for `text`, scrolls to it, then captures the screen. */
  async captureWhenVisible({ page, captureScreen }, provideFixture) {
    await provideFixture(async (text, name) => {
      await page.getByText(text).last().scrollIntoViewIfNeeded();
      await captureScreen(name);
    });
  },

  /** `openProfileTab()` creates a beneficiary, opens their Profile tab and returns them. */
  async openProfileTab({ page, server, t, openApp }, provideFixture) {
    await provideFixture(async () => {
      const user = await createBeneficiary(server, {}, { authId: "+237671234567" });
      await openApp(user);
      await openTab(page, t("common.tabs.Profile"));
      return user;
    });
  },
});

test("settings, language, about and sign-out", async ({
  page,
  context,
  t,
  openProfileTab,
  pressLastButton,
  captureWhenVisible,
}) => {
  await openProfileTab();
  await page.getByText(t("settings.sections.settings")).evaluate((title) => title.scrollIntoView());
  await captureWhenVisible(t("settings.sections.data"), "settings-sections");
  await pressLastButton("settings.language.title");
  await captureWhenVisible(t("settings.language.message"), "settings-language");
  await pressLastButton("common.close");
  await pressLastButton("settings.about.title");
  await captureWhenVisible(t("settings.about.credits"), "settings-about");
  await pressLastButton("common.back");
  await pressLastButton("settings.signOut.action");
  await captureWhenVisible(t("settings.signOut.title"), "settings-sign-out");
  await pressLastButton("settings.signOut.cancel");
  // In a browser, a sheet holds the focus until it has closed, then scrolls back to its row.
  await expect(
    page.getByRole("button", { name: t("settings.signOut.action"), exact: true }),
  ).toBeFocused();

  await context.setOffline(true);
  await page.getByRole("switch").click();
  await captureWhenVisible(t("common.writeStatus.pending"), "settings-pending");
  await pressLastButton("settings.signOut.action");
  await captureWhenVisible(t("settings.signOut.unsentTitle"), "settings-sign-out-unsent");
});

test("identifier change", async ({
  page,
  t,
  openProfileTab,
  pressLastButton,
  captureWhenVisible,
}) => {
  await openProfileTab();
  await pressLastButton("settings.identifier.phone");
  const phoneInput = page.getByRole("textbox", { name: t("auth.phoneNumber") });
  await captureWhenVisible(t("settings.identifier.heading"), "settings-identifier");
  await phoneInput.fill("99 88 77 66");
  await pressLastButton("auth.signIn.sendCode");
  await captureWhenVisible(t("auth.invalidPhone"), "settings-identifier-invalid");
  await phoneInput.fill("6 99 88 77 66");
  await pressLastButton("auth.signIn.sendCode");
  await captureWhenVisible(t("auth.code.title"), "settings-identifier-code");
});

test("staff account", async ({ page, server, t, openApp, captureWhenVisible }) => {
  const staffThemes = ["wellbeing", "stability", "soft_skills"];
  const authId = "marie-bernadette.ngombock.essomba@partenaire.sanaga.example";
  await openApp(
    await createUser(server.context, {
      role: "advisor",
      staffName: LONG_NAME,
      staffThemes,
      authId,
    }),
  );
  await openTab(page, t("common.tabs.Account"));
  await captureWhenVisible(LONG_NAME, "settings-staff-account");
});

test("access log", async ({
  page,
  context,
  server,
  t,
  openProfileTab,
  pressLastButton,
  captureWhenVisible,
}) => {
  server.clock.setTime("2027-03-10T12:00:00+01:00");
  await page.clock.setSystemTime(server.clock.now());
  const user = await openProfileTab();
  const sendRefusal = await deferRefusal(page, "**/me/access-log*");
  await pressLastButton("settings.accessLog.title");
  await captureWhenVisible(t("settings.accessLog.title"), "data-access-log-loading");
  sendRefusal();
  await captureWhenVisible(t("common.loadFailed"), "data-access-log-error");
  await context.setOffline(true);
  await captureWhenVisible(t("common.offline.title"), "data-access-log-offline");
  await page.unrouteAll();
  await context.setOffline(false);
  await captureWhenVisible(t("settings.accessLog.emptyTitle"), "data-access-log-empty");
  await pressLastButton("common.back");

  const advisor = await createUser(server.context, { role: "advisor" });
  const coordinator = await createUser(server.context, {
    role: "coordinator",
    staffName: LONG_NAME,
  });
  const request = await createRequest(server.context, user, { advisorId: advisor.id });
  const read = {
    beneficiaryId: user.id,
    requestId: request.id,
    staffId: advisor.id,
    at: server.clock.now(),
  };
  await insertAccessLogEntries(server.context.database, [
    {
      ...read,
      staffId: coordinator.id,
      resource: "request",
      at: new Date("2027-03-09T16:40:00+01:00"),
    },
    ...["photo", "questionnaire_results", "profile", ...Array(12).fill("request")].map(
      (resource) => ({ ...read, resource }),
    ),
  ]);
  await pressLastButton("settings.accessLog.title");
  await captureWhenVisible(advisor.staffName, "data-access-log");
});

test("export and deletion request", async ({
  context,
  t,
  openProfileTab,
  pressLastButton,
  captureWhenVisible,
}) => {
  await openProfileTab();
  await pressLastButton("settings.export.title");
  await captureWhenVisible(t("settings.export.heading"), "data-export");
  await pressLastButton("common.back");
  await pressLastButton("deletions.request.title");
  await captureWhenVisible(t("deletions.request.heading"), "data-deletion");
  await pressLastButton("deletions.request.action");
  await captureWhenVisible(t("deletions.request.confirmTitle"), "data-deletion-confirm");
  await pressLastButton("deletions.request.confirm");
  await captureWhenVisible(t("deletions.pending.heading"), "data-deletion-pending");
  await pressLastButton("common.back");
  await captureWhenVisible(t("deletions.pending.hint"), "data-read-only");

  await pressLastButton("settings.export.title");
  await context.setOffline(true);
  await pressLastButton("settings.export.action");
  await captureWhenVisible(t("errors.network_error"), "data-export-offline");
});

test("PIN offer, choice and lock", async ({
  page,
  t,
  openProfileTab,
  pressLastButton,
  captureWhenVisible,
}) => {
  await openProfileTab();
  await openTab(page, t("common.tabs.Support"));
  await pressLastButton("support.newRequest");
  await captureWhenVisible(t("pin.offer.title"), "pin-offer");
  await pressLastButton("pin.offer.accept");
  await enterPin(page, "25");
  await captureWhenVisible(t("pin.choose.message"), "pin-choose");
  await enterPin(page, "80");
  await enterPin(page, "2580");
  await expect(page.getByText(t("pin.saved"))).toBeVisible();

  await page.reload();
  await enterPin(page, "1111");
  await captureWhenVisible(t("pin.incorrect", { count: 4 }), "pin-lock-incorrect");
  await pressLastButton("pin.forgotten.action");
  await captureWhenVisible(t("pin.forgotten.title"), "pin-forgotten");
  await pressLastButton("common.back");
  await enterPin(page, "2580");
  await openTab(page, t("common.tabs.Profile"));
  await pressLastButton("pin.title");
  await enterPin(page, "2580");
  await captureWhenVisible(t("pin.manage.title"), "pin-manage");

  await page.reload();
  await captureWhenVisible(t("pin.unlock.message"), "pin-lock");
  await pressLastButton("pin.forgotten.action");
  await pressLastButton("pin.forgotten.confirm");
  await captureWhenVisible(t("auth.sessionEnd.expired"), "pin-sign-in-again");
});

test("Deletions tab", async ({
  page,
  context,
  server,
  t,
  openApp,
  pressLastButton,
  captureWhenVisible,
}) => {
  server.clock.setTime("2027-03-10T12:00:00+01:00");
  await page.clock.setSystemTime(server.clock.now());
  const sendRefusal = await deferRefusal(page, "**/coordinator/deletions");
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await openTab(page, t("common.tabs.Deletions"));
  await captureWhenVisible(t("deletions.list.title"), "deletions-loading");
  sendRefusal();
  await captureWhenVisible(t("common.loadFailed"), "deletions-error");
  await page.unrouteAll();
  await pressLastButton("common.retry");
  await captureWhenVisible(t("deletions.list.emptyTitle"), "deletions-empty");

  await seedDeletions(server.context);
  const user = await createBeneficiary(
    server,
    { fullName: LONG_NAME },
    { authId: "+237670000071", deletionRequestedAt: new Date("2027-02-09T12:00:00+01:00") },
  );
  await createRequest(server.context, user);
  await pressLastButton("deletions.list.refresh");
  await captureWhenVisible("Hervé Nkoulou", "deletions-list");
  await page
    .getByRole("button", { name: t("deletions.list.erase") })
    .first()
    .click();
  await captureWhenVisible(t("deletions.list.confirmTitle"), "deletions-confirm");
  await context.setOffline(true);
  await pressLastButton("deletions.list.confirm");
  await captureWhenVisible(t("errors.network_error"), "deletions-offline");
});
