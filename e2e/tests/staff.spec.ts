import { createUser } from "../../backend/dev/factories.ts";
import { createRequest } from "../../backend/dev/requestFactories.ts";
import { openTab, pressButton } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";
import { createBeneficiary } from "../support/requestScenario.ts";

async function createNamedRequest(server, fullName, overrides = {}) {
  return createRequest(server.context, await createBeneficiary(server, { fullName }), overrides);
}

function createStaff({ context }, role, staffName) {
  return createUser(context, { role, staffName, language: "en", staffThemes: ["stability"] });
}

test("an assignment appears live in the advisor's inbox", async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  await createNamedRequest(server, "Moussa Hamadou");
  await openApp(await createStaff(server, "advisor", "Paul Etoundi"), secondPage);
  await expect(secondPage.getByText("1 request in your themes")).toBeVisible();
  await openApp(await createStaff(server, "coordinator", "Mireille Abena"));

  await openTab(page, "Assign, 1 waiting");
  await pressButton(page, "Assign to Paul");

  await expect(secondPage.getByRole("button", { name: "Moussa Hamadou" })).toBeVisible();
  await expect(secondPage.getByText("1 request in your themes")).toBeHidden();
});

test("deactivation signs the advisor out and frees their request", async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  const advisor = await createStaff(server, "advisor", "Paul Etoundi");
  await createNamedRequest(server, "Moussa Hamadou", { advisorId: advisor.id });
  await openApp(advisor, secondPage);
  await expect(secondPage.getByText("Moussa Hamadou")).toBeVisible();
  await openApp(await createStaff(server, "coordinator", "Mireille Abena"));

  await openTab(page, "Assign");
  await pressButton(page, "Manage the team");
  await pressButton(page, "Paul Etoundi, Advisor");
  await pressButton(page, "Deactivate this account");
  await page.getByRole("button", { name: "Deactivate", exact: true }).click();

  await expect(secondPage.getByRole("button", { name: "Send my code" })).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.getByRole("button", { name: "Close" }).first().click();
  await pressButton(page, "Back");
  await expect(page.getByText("Was with Paul Etoundi")).toBeVisible();
});

test("an advisor scrolls through 40 requests", async ({ page, server, openApp }) => {
  const advisor = await createStaff(server, "advisor", "Paul Etoundi");
  for (let index = 1; index <= 40; index += 1) {
    await createNamedRequest(server, `Person ${index}`, {
      advisorId: advisor.id,
      createdAt: new Date(Date.UTC(2026, 0, index)),
    });
  }
  await openApp(advisor);
  await page.getByText("Person 1", { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText("Person 40")).toBeInViewport({ timeout: 500 });
  }).toPass();
});
