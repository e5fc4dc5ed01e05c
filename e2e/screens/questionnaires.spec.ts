import { createQuestionnaireResult } from "../../backend/dev/questionnaireFactories.ts";
import { seedQuestionnaires } from "../../backend/dev/seed/questionnaires.ts";
import { openTab, pressButton } from "../support/controls.ts";
import { refuseRoute } from "../support/network.ts";
import { createBeneficiary } from "../support/requestScenario.ts";
import { expect, test } from "../support/screenFixtures.ts";

async function startQuestionnaire(page, t) {
  await page.getByRole("checkbox").click();
  await pressButton(page, t("questionnaires.introduction.start"));
}

async function answerItems(page, t, answerName, itemCount) {
  const nextButton = page.getByRole("button", { name: t("questionnaires.item.next") });
  const finishButton = page.getByRole("button", { name: t("questionnaires.item.finish") });
  for (let index = 0; index < itemCount; index += 1) {
    await page.getByRole("radio", { name: t(`questionnaires.answers.${answerName}`) }).click();
    await nextButton.or(finishButton).click();
  }
}

test("introduction, item and results", async ({ page, server, t, openApp, captureScreen }) => {
  const beneficiary = await createBeneficiary(server);
  await createQuestionnaireResult(server.context, beneficiary, {
    takenAt: new Date("2025-09-28T12:00:00Z"),
  });
  await seedQuestionnaires(server.context, { establishedBeneficiary: beneficiary });
  await openApp(beneficiary);
  await openTab(page, t("common.tabs.Support"));
  await pressButton(page, t("enums.scoreBand.medium"));
  await expect(page.getByText(t("questionnaires.result.trendTitle"))).toBeVisible();
  await captureScreen("questionnaire-result-medium");

  await pressButton(page, t("questionnaires.result.retake"));
  await captureScreen("questionnaire-introduction");
  await pressButton(page, t("questionnaires.introduction.start"));
  await captureScreen("questionnaire-introduction-error");

  await startQuestionnaire(page, t);
  await answerItems(page, t, "rarely", 7);
  await page.getByRole("radio", { name: t("questionnaires.answers.rarely") }).click();
  await captureScreen("questionnaire-item");

  await answerItems(page, t, "rarely", 2);
  await captureScreen("questionnaire-last-item");

  await pressButton(page, t("questionnaires.erase.action"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("questionnaire-erase");
  await pressButton(page, t("common.cancel"));

  await answerItems(page, t, "rarely", 1);
  await expect(page.getByText(t("questionnaires.kinds.wellbeing.low.title"))).toBeVisible();
  await captureScreen("questionnaire-result-low");

  await page.getByRole("img").last().scrollIntoViewIfNeeded();
  await captureScreen("questionnaire-result-trend");
});

test("pending and first result", async ({ page, context, server, t, openApp, captureScreen }) => {
  await openApp(await createBeneficiary(server));
  await openTab(page, t("common.tabs.Support"));
  await pressButton(page, t("enums.theme.soft_skills"));
  await startQuestionnaire(page, t);
  await context.setOffline(true);
  await answerItems(page, t, "often", 10);
  await expect(page.getByText(t("questionnaires.unscored.pendingMessage"))).toBeVisible();
  await captureScreen("questionnaire-result-pending");

  await context.setOffline(false);
  await expect(page.getByText(t("questionnaires.result.firstResult"))).toBeVisible();
  await captureScreen("questionnaire-result-high");
});

test("refused answers", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await createBeneficiary(server));
  await openTab(page, t("common.tabs.Support"));
  await pressButton(page, t("enums.theme.stability"));
  await startQuestionnaire(page, t);
  await refuseRoute(page, "**/questionnaire-results", 409, "retake_cooldown");
  await answerItems(page, t, "often", 10);
  await expect(
    page.getByRole("heading", { name: t("questionnaires.unscored.refused") }),
  ).toBeVisible();
  // The toast repeats the reason, and covers the action until it times out.
  await expect(page.getByText(t("errors.retake_cooldown"))).toHaveCount(1);
  await captureScreen("questionnaire-result-refused");
});

test("read-only account", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await createBeneficiary(server, {}, { deletionRequestedAt: server.clock.now() }));
  await openTab(page, t("common.tabs.Support"));
  await pressButton(page, t("enums.theme.soft_skills"));
  await expect(page.getByText(t("questionnaires.kinds.soft_skills.title"))).toBeVisible();
  await captureScreen("questionnaire-read-only");
});
