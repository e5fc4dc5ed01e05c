import { seedQuestionnaires } from "../../backend/dev/seed/questionnaires.ts";
import { createBeneficiary } from "../support/requestScenario.ts";
import { expect, test } from "../support/screenFixtures.ts";

async function startQuestionnaire(page, t) {
  await page.getByRole("checkbox").click();
  await page.getByRole("button", { name: t("questionnaires.introduction.start") }).click();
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
  await seedQuestionnaires(server.context, { establishedBeneficiary: beneficiary });
  await openApp(beneficiary);
  await page.getByRole("tab", { name: t("common.tabs.Support") }).click();
  await page.getByRole("button", { name: t("enums.scoreBand.medium") }).click();
  await expect(page.getByText(t("questionnaires.result.trendTitle"))).toBeVisible();
  await captureScreen("questionnaire-result-medium");

  await page.getByRole("button", { name: t("questionnaires.result.retake") }).click();
  await captureScreen("questionnaire-introduction");
  await page.getByRole("button", { name: t("questionnaires.introduction.start") }).click();
  await captureScreen("questionnaire-introduction-error");

  await startQuestionnaire(page, t);
  await answerItems(page, t, "rarely", 7);
  await page.getByRole("radio", { name: t("questionnaires.answers.rarely") }).click();
  await captureScreen("questionnaire-item");

  await answerItems(page, t, "rarely", 3);
  await expect(page.getByText(t("questionnaires.kinds.wellbeing.low.title"))).toBeVisible();
  await captureScreen("questionnaire-result-low");
});

test("pending and first result", async ({ page, context, server, t, openApp, captureScreen }) => {
  await openApp(await createBeneficiary(server));
  await page.getByRole("tab", { name: t("common.tabs.Support") }).click();
  await page.getByRole("button", { name: t("enums.theme.soft_skills") }).click();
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
  await page.getByRole("tab", { name: t("common.tabs.Support") }).click();
  await page.getByRole("button", { name: t("enums.theme.stability") }).click();
  await startQuestionnaire(page, t);
  await page.route("**/questionnaire-results", (route) =>
    route.fulfill({ status: 409, json: { code: "retake_cooldown" } }),
  );
  await answerItems(page, t, "often", 10);
  await expect(
    page.getByRole("heading", { name: t("questionnaires.unscored.refused") }),
  ).toBeVisible();
  await captureScreen("questionnaire-result-refused");
});
