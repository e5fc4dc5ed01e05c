import { createOpportunity, createUser } from "../../backend/dev/factories.ts";
import { openTab, pressButton } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";
import { completeIdentityStep, fillMatchingSteps, signInByPhone } from "../support/onboarding.ts";
import { expectCardAbove, getCard } from "../support/opportunities.ts";
import { createBeneficiary } from "../support/requestScenario.ts";

const WELDER_TITLE = "Welder and delivery driver";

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
  await pressButton(page, "See my matches");

  await expect(getCard(page, WELDER_TITLE)).toHaveAccessibleName(/Match score: 85 out of 100/);
  await expectCardAbove(page, WELDER_TITLE, "Mason");
  await expectCardAbove(page, WELDER_TITLE, "Welding course");
});

test("saving a skill re-ranks Home", async ({ page, server, openApp }) => {
  const user = await createBeneficiary(server, { skills: ["welding"], preferredTypes: ["job"] });
  await createOpportunity(server.context, { skills: ["welding", "driving"] });
  await createOpportunity(server.context, { titleEn: "Rider", skills: ["moto_taxi"] });
  await openApp(user);
  await expectCardAbove(page, WELDER_TITLE, "Rider");

  await openTab(page, "Profile");
  await pressButton(page, "Skills and preferences");
  await page.getByLabel("Search skills").fill("bendskin");
  await page.getByRole("checkbox", { name: "Motorbike taxi" }).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await openTab(page, "Home");

  await expectCardAbove(page, "Rider", WELDER_TITLE);
});

test("the setup resumes on the same step after a restart", async ({ page, server, openApp }) => {
  await openApp(await createUser(server.context));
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
