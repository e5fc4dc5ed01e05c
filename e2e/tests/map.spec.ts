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

test.describe("the coordinator's pin", () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    await openApp(await createUser(server.context, { role: "coordinator", language: "en" }));
    await page.getByRole("tab", { name: "Offers" }).click();
    await page.getByRole("button", { name: "New offer" }).click();
    await page.getByLabel("Address", { exact: true }).fill("Carrefour Mvog-Mbi, Yaounde");
    await expect(page.getByLabel("Longitude")).toHaveValue("11.521");
  });

  test("moves east when it is dragged to the right", async ({ page }) => {
    const pin = page.getByRole("img", { name: "Pin of the opportunity" });
    await pin.hover();
    const { x, y, width, height } = await pin.boundingBox();

    await page.mouse.down();
    await page.mouse.move(x + width / 2 + 50, y + height / 2);
    await page.mouse.up();

    await expect(page.getByLabel("Longitude")).toHaveValue(/^11\.53/);
  });

  test("is pointed out when its coordinates are in Nigeria", async ({ page }) => {
    await page.getByLabel("Latitude").fill("9,2");
    await expect(page.getByText("This pin is outside Cameroon.")).toBeVisible();
  });
});
