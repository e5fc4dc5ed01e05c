import { createOpportunity, createUser } from "../../backend/dev/factories.ts";
import { listApplications } from "../../backend/src/modules/applications/service.ts";
import { listFavourites } from "../../backend/src/modules/favourites/service.ts";
import { openTab, pressButton } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";
import { createBeneficiary } from "../support/requestScenario.ts";

const CARD_NAME = /^Welder and delivery driver,/;

test("acceptance 5: a favourite that closes shows Closed and cannot be marked as applied", async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  const user = await createBeneficiary(server);
  await createOpportunity(server.context);
  await openApp(user);
  await pressButton(page, "Add to favourites");
  await expect.poll(() => listFavourites(server.context, user)).toHaveLength(1);

  await openApp(await createUser(server.context, { role: "coordinator" }), secondPage);
  await openTab(secondPage, "Offers");
  await pressButton(secondPage, "Actions for Welder and delivery driver");
  await pressButton(secondPage, "Close the offer");
  await pressButton(secondPage, "Yes, close it");
  await expect(secondPage.getByText("The offer is closed.")).toBeVisible();

  await openTab(page, "Tracker");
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
  const user = await createBeneficiary(server);
  await createOpportunity(server.context);
  await openApp(user);
  await pressButton(page, CARD_NAME);
  await expect(page.getByRole("button", { name: "Mark as applied" })).toBeEnabled();

  await context.setOffline(true);
  await pressButton(page, "Mark as applied");
  await pressButton(page, "Back");
  await openTab(page, "Tracker");
  const card = page.getByRole("button", { name: CARD_NAME });
  await expect(card.getByText("Pending")).toBeVisible();
  expect(await listApplications(server.context, user)).toEqual([]);

  await context.setOffline(false);
  await expect(card.getByText("Pending")).toBeHidden();
  await expect(card.getByText("Applied")).toBeVisible();
  expect(await listApplications(server.context, user)).toMatchObject([{ status: "applied" }]);
});
