import { createOpportunity, createProfile, createUser } from "../../backend/dev/factories.ts";
import { expect, test } from "../support/fixtures.ts";
import { completeIdentityStep, fillMatchingSteps, signInByPhone } from "../support/onboarding.ts";

/** The list recycles its rows, so the order on screen can differ from the DOM order. */
function getFirstCardLabel(page) {
  return page.getByRole("button", { name: "Match score" }).evaluateAll((cards) => {
    cards.sort(
      (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
    );
    return cards[0]?.ariaLabel ?? "";
  });
}

test("acceptance 3: a new user completes the profile and sees the matching job first with 85", async ({
  page,
  server,
  openApp,
}) => {
  await createOpportunity(server.context, { skills: ["welding", "driving"] });
  await createOpportunity(server.context, { titleEn: "Mason", skills: ["masonry"] });
  await createOpportunity(server.context, {
    titleEn: "Welding course",
    type: "training",
    skills: ["welding"],
  });
  await openApp();

  await signInByPhone(page, server);
  await completeIdentityStep(page);
  await fillMatchingSteps(page);
  await expect(page.getByText("1 strong match so far")).toBeVisible();
  await page.getByRole("button", { name: "See my matches" }).click();

  await expect
    .poll(() => getFirstCardLabel(page))
    .toMatch(/^Welder and delivery driver.*Match score: 85 out of 100/);
});

test("saving a skill re-ranks Home", async ({ page, server, openApp }) => {
  const user = await createUser(server.context, { language: "en" });
  await createProfile(server.context, user, { skills: ["welding"], preferredTypes: ["job"] });
  await createOpportunity(server.context, { skills: ["welding", "driving"] });
  await createOpportunity(server.context, { titleEn: "Rider", skills: ["moto_taxi"] });
  await openApp(user);
  await expect.poll(() => getFirstCardLabel(page)).toMatch(/^Welder/);

  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Skills and preferences" }).click();
  await page.getByLabel("Search skills").fill("bendskin");
  await page.getByRole("checkbox", { name: "Motorbike taxi" }).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.getByRole("tab", { name: "Home" }).click();

  await expect.poll(() => getFirstCardLabel(page)).toMatch(/^Rider/);
});

test("the setup resumes on the same step after a restart", async ({ page, server, openApp }) => {
  await openApp(await createUser(server.context, { language: "en" }));
  await completeIdentityStep(page);
  const previousKeys = await page.evaluate(() => Object.keys(localStorage));
  await page.getByRole("checkbox", { name: "Construction" }).click();
  // Entry names are encrypted, so the stored draft shows only as a new key.
  await page.waitForFunction(
    (keys) => Object.keys(localStorage).some((key) => !keys.includes(key)),
    previousKeys,
  );

  await page.reload();

  await expect(page.getByRole("checkbox", { name: "Construction" })).toBeChecked();
});
