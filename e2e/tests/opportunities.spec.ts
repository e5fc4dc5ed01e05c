import { createOpportunity } from "../../backend/dev/factories.ts";
import { pressButton } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";
import { expectCardAbove, getCard, insertSeedOpportunities } from "../support/opportunities.ts";
import { createBeneficiary } from "../support/requestScenario.ts";

test("acceptance 2: an empty profile gets the prompt and the newest opportunities, without scores", async ({
  page,
  server,
  openApp,
}) => {
  await createOpportunity(server.context, { titleEn: "Mason", createdAt: new Date("2026-01-01") });
  await createOpportunity(server.context, { titleEn: "Cook", region: "east" });

  await openApp(await createBeneficiary(server));

  await expect(page.getByText("Complete your profile to get recommendations")).toBeVisible();
  await expectCardAbove(page, "Cook", "Mason");
  await expect(page.getByLabel(/Match score/)).toHaveCount(0);
});

for (const query of ["Yaounde", "d’entretien"]) {
  test(`searching for ${query} finds "Agent d'entretien" in Yaoundé`, async ({
    page,
    server,
    openApp,
  }) => {
    await createOpportunity(server.context, { titleEn: "Mason" });
    await createOpportunity(server.context, {
      titleFr: "Agent d'entretien",
      titleEn: "",
      town: "Yaoundé",
      region: "centre",
    });
    await openApp(await createBeneficiary(server));
    await pressButton(page, "Search opportunities");

    await page.getByRole("textbox", { name: "Search opportunities" }).fill(query);

    await expect(page.getByRole("button", { name: /Ateliers du Wouri/ })).toHaveText([
      /Agent d'entretien/,
    ]);
  });
}

test("scrolling the search results loads every page", async ({ page, server, openApp }) => {
  await insertSeedOpportunities(server);
  await createOpportunity(server.context, { titleEn: "Oldest", createdAt: new Date("2020-01-01") });
  await openApp(await createBeneficiary(server));
  await pressButton(page, "Search opportunities");
  await page.mouse.move(180, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getCard(page, "Oldest")).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

for (const [timezoneId, expectedClosingTime] of [
  ["America/Los_Angeles", "on 1 Mar 2099 at 15:00"],
  ["Pacific/Auckland", "on 2 Mar 2099 at 12:00"],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test.beforeEach(async ({ server, openApp }) => {
      await createOpportunity(server.context, { titleEn: "Mason", deadline: "2099-03-01" });
      await openApp(await createBeneficiary(server));
    });

    test("a deadline shows the same date as in Cameroon", async ({ page }) => {
      await expect(getCard(page, "Mason")).toContainText("Until 1 Mar 2099");
    });

    test("the detail gives the closing time on the phone's clock", async ({ page }) => {
      await getCard(page, "Mason").click();

      await expect(page.getByText(`Closes ${expectedClosingTime} your time`)).toBeVisible();
    });
  });
}

test('"I have this skill" raises the score and re-ranks Home', async ({
  page,
  server,
  openApp,
}) => {
  await createOpportunity(server.context, { titleEn: "Welder", skills: ["welding", "tiling"] });
  await createOpportunity(server.context, { titleEn: "Mason", skills: ["masonry"] });
  await openApp(await createBeneficiary(server, { preferredTypes: ["job"], skills: ["welding"] }));
  await expectCardAbove(page, "Welder", "Mason");
  await getCard(page, "Mason").click();

  await pressButton(page, "I have this skill");

  await expect(page.getByRole("img", { name: "Match score: 85 out of 100" })).toBeVisible();
  await pressButton(page, "Back");
  await expectCardAbove(page, "Mason", "Welder");
});
