import { randomUUID } from "node:crypto";
import { signAccessToken } from "../../backend/src/modules/auth/tokens.ts";
import { openTab, pressButton } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";
import { createBeneficiary } from "../support/requestScenario.ts";

test("acceptance 6: all answers at 2 give 25, low and a suggestion, with no retake that day", async ({
  page,
  server,
  openApp,
}) => {
  const beneficiary = await createBeneficiary(server);
  await openApp(beneficiary);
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
  await expect(page.getByRole("button", { name: "Request support" })).toBeEnabled();

  await pressButton(page, "Close");
  await pressButton(page, /^Well-being, Today · again on .+, Low$/);
  await expect(page.getByText("You can take it again on")).toBeVisible();
  await expect(page.getByRole("button", { name: "Take it again" })).toBeHidden();

  const retakeResponse = await page.request.post(`${server.url}/me/questionnaire-results`, {
    headers: { Authorization: `Bearer ${await signAccessToken(server.context, beneficiary)}` },
    data: {
      id: randomUUID(),
      kind: "wellbeing",
      answers: Array(10).fill(4),
      healthDataConsent: true,
    },
  });
  expect(await retakeResponse.json()).toMatchObject({ code: "retake_cooldown" });
});
