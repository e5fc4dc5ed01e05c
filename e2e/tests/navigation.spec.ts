import { createOpportunity, createProfile, createUser } from "../../backend/dev/factories.ts";
import { openTab } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";

test("pressing the active tab scrolls its list to the top", async ({ page, server, openApp }) => {
  for (let index = 0; index < 10; index++) await createOpportunity(server.context);
  const user = await createUser(server.context);
  await createProfile(server.context, user);
  await openApp(user);
  const listHeader = page.getByText("Complete your profile to get recommendations");
  await page.getByText("Ateliers du Wouri").nth(5).scrollIntoViewIfNeeded();
  await expect(listHeader).not.toBeInViewport();

  await openTab(page, "Home");

  await expect(listHeader).toBeInViewport();
});
