import { createOpportunity, createProfile, createUser } from "../../backend/dev/factories.ts";
import { listApplications } from "../../backend/src/modules/applications/service.ts";
import { listFavourites } from "../../backend/src/modules/favourites/service.ts";
import { expect, test } from "../support/fixtures.ts";

const CARD_NAME = /^Welder and delivery driver,/;

async function createBeneficiaryAndOpportunity({ context }) {
  const user = await createUser(context, { language: "en" });
  await createProfile(context, user, { preferredTypes: ["job"] });
  await createOpportunity(context);
  return user;
}

test("acceptance 5: a favourite that closes shows Closed and cannot be marked as applied", async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  const user = await createBeneficiaryAndOpportunity(server);
  await openApp(user);
  await page.getByRole("button", { name: "Add to favourites" }).click();
  await expect.poll(() => listFavourites(server.context, user)).toHaveLength(1);

  await openApp(
    await createUser(server.context, { role: "coordinator", language: "en" }),
    secondPage,
  );
  await secondPage.getByRole("tab", { name: "Offers" }).click();
  await secondPage.getByRole("button", { name: "Actions for Welder and delivery driver" }).click();
  await secondPage.getByRole("button", { name: "Close the offer" }).click();
  await secondPage.getByRole("button", { name: "Yes, close it" }).click();
  await expect(secondPage.getByText("The offer is closed.")).toBeVisible();

  await page.getByRole("tab", { name: "Tracker" }).click();
  await page.getByRole("radio", { name: "Favourites" }).click();
  const card = page.getByRole("button", { name: CARD_NAME });
  await expect(card.getByText("Closed")).toBeVisible();
  await card.click();
  await expect(page.getByRole("button", { name: "Mark as applied" })).toBeDisabled();
});

test("acceptance 10: an application made offline is pending until the network returns", async ({
  page,
  context,
  server,
  openApp,
}) => {
  const user = await createBeneficiaryAndOpportunity(server);
  await openApp(user);
  await page.getByRole("button", { name: CARD_NAME }).click();
  await expect(page.getByRole("button", { name: "Mark as applied" })).toBeEnabled();

  await context.setOffline(true);
  await page.getByRole("button", { name: "Mark as applied" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Tracker" }).click();
  const card = page.getByRole("button", { name: CARD_NAME });
  await expect(card.getByText("Pending")).toBeVisible();
  expect(await listApplications(server.context, user)).toEqual([]);

  await context.setOffline(false);
  await expect(card.getByText("Pending")).toBeHidden();
  await expect(card.getByText("Applied")).toBeVisible();
  expect(await listApplications(server.context, user)).toMatchObject([{ status: "applied" }]);
});
