import { createOpportunity, createProfile, createUser } from "../../backend/dev/factories.ts";
import { buildSeedOpportunities } from "../../backend/dev/seed/opportunities.ts";
import { expect, test } from "../support/fixtures.ts";

async function createBeneficiary({ context }, profileFields = {}) {
  const user = await createUser(context, { language: "en" });
  await createProfile(context, user, profileFields);
  return user;
}

function getCard(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title},`) });
}

/** Compares positions, because a virtualised list does not keep its rows in document order. */
async function expectCardAbove(page, upperTitle, lowerTitle) {
  await expect(async () => {
    const upperBox = await getCard(page, upperTitle).boundingBox();
    const lowerBox = await getCard(page, lowerTitle).boundingBox();
    expect(upperBox.y).toBeLessThan(lowerBox.y);
  }).toPass({ timeout: 15_000 });
}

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
    await page.getByRole("button", { name: "Search opportunities" }).click();

    await page.getByRole("textbox", { name: "Search opportunities" }).fill(query);

    await expect(page.getByRole("button", { name: /Ateliers du Wouri/ })).toHaveText([
      /Agent d'entretien/,
    ]);
  });
}

test("scrolling the search results loads every page", async ({ page, server, openApp }) => {
  for (const row of buildSeedOpportunities(new Date()))
    await createOpportunity(server.context, row);
  await createOpportunity(server.context, { titleEn: "Oldest", createdAt: new Date("2020-01-01") });
  await openApp(await createBeneficiary(server));
  await page.getByRole("button", { name: "Search opportunities" }).click();
  await page.mouse.move(180, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getCard(page, "Oldest")).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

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

  await page.getByRole("button", { name: "I have this skill" }).click();

  await expect(page.getByRole("img", { name: "Match score: 85 out of 100" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expectCardAbove(page, "Mason", "Welder");
});
