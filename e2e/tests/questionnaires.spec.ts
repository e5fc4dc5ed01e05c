import { randomUUID } from "node:crypto";
import { createQuestionnaireResult } from "../../backend/dev/questionnaireFactories.ts";
import { signAccessToken } from "../../backend/src/modules/auth/tokens.ts";
import { getButton, openTab, pressButton } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";
import { createBeneficiary } from "../support/requestScenario.ts";

test.beforeEach(async ({ page, server }) => {
  server.clock.setTime("2027-03-10T12:00:00+01:00");
  await page.clock.setSystemTime(server.clock.now());
});

test("acceptance 6: all answers at 2 give 25, low and a support suggestion", async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createBeneficiary(server));
  await openTab(page, "Support");
  await pressButton(page, "Well-being");
  await page.getByRole("checkbox", { name: "I agree" }).click();
  await pressButton(page, "Start");

  for (let itemNumber = 1; itemNumber <= 10; itemNumber += 1) {
    await expect(page.getByText(`${itemNumber} / 10`)).toBeVisible();
    await page.getByRole("radio", { name: "Rarely" }).click();
    await pressButton(page, /^(Next|See my result)$/);
  }

  await expect(page.getByRole("img", { name: "Score: 25 out of 100" })).toBeVisible();
  await expect(page.getByText("An advisor can listen and help")).toBeVisible();
  await expect(getButton(page, "Request support")).toBeEnabled();
  await pressButton(page, "Close");
  await expect(getButton(page, "Well-being, Today · again on 17 Mar, Low")).toBeVisible();
});

test("acceptance 6: the app offers no retake on the same day", async ({
  page,
  server,
  openApp,
}) => {
  const beneficiary = await createBeneficiary(server);
  await createQuestionnaireResult(server.context, beneficiary);
  await openApp(beneficiary);
  await openTab(page, "Support");

  await pressButton(page, "Well-being, Today");

  await expect(page.getByText("You can take it again on 17 March.")).toBeVisible();
  await expect(getButton(page, "Take it again")).toBeHidden();
});

test("acceptance 6: the server refuses a retake on the same day", async ({ request, server }) => {
  const beneficiary = await createBeneficiary(server);
  await createQuestionnaireResult(server.context, beneficiary);

  const response = await request.post(`${server.url}/me/questionnaire-results`, {
    headers: { Authorization: `Bearer ${await signAccessToken(server.context, beneficiary)}` },
    data: {
      id: randomUUID(),
      kind: "wellbeing",
      answers: Array(10).fill(4),
      healthDataConsent: true,
    },
  });

  expect(await response.json()).toMatchObject({ code: "retake_cooldown" });
});

test("Not now returns from a result to the Support tab", async ({ page, server, openApp }) => {
  const beneficiary = await createBeneficiary(server);
  await createQuestionnaireResult(server.context, beneficiary);
  await openApp(beneficiary);
  await openTab(page, "Support");
  await pressButton(page, "Well-being, Today");

  await pressButton(page, "Not now");

  await expect(getButton(page, "New request")).toBeVisible();
});
