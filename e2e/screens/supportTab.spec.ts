import { createQuestionnaireResult } from "../../backend/dev/questionnaireFactories.ts";
import { createRequest } from "../../backend/dev/requestFactories.ts";
import { getButton, openTab, pressButton } from "../support/controls.ts";
import { refuseRoute } from "../support/network.ts";
import { createBeneficiary } from "../support/requestScenario.ts";
import { expect, test } from "../support/screenFixtures.ts";

test("ended requests and questionnaires", async ({ page, server, t, openApp, captureScreen }) => {
  const beneficiary = await createBeneficiary(server);
  for (const state of ["closed", "closed", "cancelled", "resolved", "submitted"]) {
    await createRequest(server.context, beneficiary, { state });
  }
  await createQuestionnaireResult(server.context, beneficiary);
  await openApp(beneficiary);
  await openTab(page, t("common.tabs.Support"));
  await expect(getButton(page, t("support.list.showEnded", { number: 2 }))).toBeVisible();
  await captureScreen("support-tab-requests");

  await pressButton(page, t("enums.theme.soft_skills"));
  await page.getByRole("checkbox").click();
  await pressButton(page, t("questionnaires.introduction.start"));
  await pressButton(page, t("common.close"));
  await getButton(page, t("questionnaires.list.resume", { number: 1 })).click({ trial: true });
  await captureScreen("support-tab-questionnaires");
});

test("read-only account", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await createBeneficiary(server, {}, { deletionRequestedAt: server.clock.now() }));
  await openTab(page, t("common.tabs.Support"));
  await page.getByText(t("support.list.emptyMessage")).scrollIntoViewIfNeeded();
  await captureScreen("support-tab-read-only");
});

test("offline without data", async ({ page, context, server, t, openApp, captureScreen }) => {
  await refuseRoute(page, /\/(config|requests)$/, 503, "service_unavailable");
  await openApp(await createBeneficiary(server));
  await openTab(page, t("common.tabs.Support"));
  await context.setOffline(true);
  await expect(page.getByText(t("common.offline.title")).last()).toBeVisible();
  await captureScreen("support-tab-offline-empty");

  await pressButton(page, t("support.emergency.open"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("support-tab-emergency-offline");
});
