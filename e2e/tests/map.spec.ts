import { createOpportunity, createProfile, createUser } from "../../backend/dev/factories.ts";
import { expect, test } from "../support/fixtures.ts";

const YAOUNDE = { region: "centre", town: "Yaoundé", lat: 3.848, lng: 11.502 };
const MAROUA = { region: "far_north", town: "Maroua", lat: 10.591, lng: 14.316 };

async function createBeneficiary(server) {
  const user = await createUser(server.context, { language: "en" });
  await createProfile(server.context, user);
  return user;
}

test("opens each of three opportunities on identical coordinates", async ({
  page,
  server,
  openApp,
}) => {
  const titles = ["Baker", "Mason", "Tailor"];
  for (const titleEn of titles)
    await createOpportunity(server.context, {
      ...YAOUNDE,
      titleEn,
      descriptionEn: `Work as a ${titleEn}.`,
    });
  await openApp(await createBeneficiary(server));
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("button", { name: "Group of 3 opportunities" }).click();

  for (const title of titles) {
    await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
    await expect(page.getByText(`Work as a ${title}.`)).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
  }
});

test("opens the map on the pin of a detail, whatever the map's filters", async ({
  page,
  server,
  openApp,
}) => {
  await createOpportunity(server.context, { ...MAROUA, titleEn: "Mason" });
  await createOpportunity(server.context, YAOUNDE);
  await openApp(await createBeneficiary(server));
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("radio", { name: "Internships" }).click();
  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("button", { name: /^Mason/ }).click();

  await page.getByRole("button", { name: "Show on the map" }).click();

  await expect(page.getByRole("button", { name: /^Pin:/ })).toHaveAccessibleName(
    "Pin: Job, Far North",
  );
  await expect(page.getByRole("button", { name: /^Mason/ })).toBeVisible();
});

test("sorts by distance without sending the position", async ({
  page,
  context,
  server,
  openApp,
}) => {
  await createOpportunity(server.context, MAROUA);
  await createOpportunity(server.context, YAOUNDE);
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 10.5, longitude: 14.316 });
  await openApp(await createBeneficiary(server));
  const requestTexts = [];
  page.on("request", (request) => requestTexts.push(request.url() + request.postData()));
  await page.getByRole("tab", { name: "Map" }).click();

  await page.getByRole("switch", { name: "Near me" }).click();

  await expect(page.getByText(/km away/)).toHaveText(["10 km away", "802 km away"]);
  expect(requestTexts.join()).not.toMatch(/10\.5|14\.3/);
});
