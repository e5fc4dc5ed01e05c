import { createProfile, createUser } from "../../backend/dev/factories.ts";
import { openTab, pressButton } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";

test("acceptance 4: an offer published with a geocoded address appears on the map", async ({
  page,
  secondPage: coordinatorPage,
  server,
  openApp,
}) => {
  await openApp(await createUser(server.context, { role: "coordinator" }), coordinatorPage);
  await openTab(coordinatorPage, "Offers");
  await pressButton(coordinatorPage, "New offer");
  await coordinatorPage.getByRole("radio", { name: "Training" }).click();
  await coordinatorPage.getByLabel("Organiser", { exact: true }).fill("Atelier du Mfoundi");
  await coordinatorPage.getByLabel("Title in English").fill("Pastry course");
  await coordinatorPage.getByLabel("Description in English").fill("Learn to bake in three months.");
  await coordinatorPage.getByLabel("How to apply in English").fill("Come to the workshop.");
  await coordinatorPage.getByLabel("Address", { exact: true }).fill("Carrefour Mvog-Mbi, Yaounde");
  await expect(coordinatorPage.getByLabel("Town", { exact: true })).toHaveValue("Yaoundé");
  await pressButton(coordinatorPage, "Publish");
  await expect(coordinatorPage.getByRole("button", { name: /^Pastry course.*Open/ })).toBeVisible();

  const beneficiary = await createUser(server.context);
  await createProfile(server.context, beneficiary);
  await openApp(beneficiary);
  await openTab(page, "Map");
  await pressButton(page, "Pin: Training, Centre");
  await pressButton(page, /^Pastry course/);

  await expect(page.getByText("Learn to bake in three months.")).toBeVisible();
});
