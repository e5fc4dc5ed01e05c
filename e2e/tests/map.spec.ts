import { createOpportunity, createUser } from "../../backend/dev/factories.ts";
import { openTab, pressButton } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";
import { YAOUNDE } from "../support/opportunities.ts";
import { createBeneficiary } from "../support/requestScenario.ts";

const MAROUA = { region: "far_north", town: "Maroua", lat: 10.591, lng: 14.316 };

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
  await openTab(page, "Map");
  await pressButton(page, "Group of 3 opportunities");

  for (const title of titles) {
    await pressButton(page, new RegExp(`^${title}`));
    await expect(page.getByText(`Work as a ${title}.`)).toBeVisible();
    await pressButton(page, "Back");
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
  await openTab(page, "Map");
  await page.getByRole("radio", { name: "Internships" }).click();
  await openTab(page, "Home");
  await pressButton(page, /^Mason/);

  await pressButton(page, "Show on the map");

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
  await openTab(page, "Map");

  await page.getByRole("switch", { name: "Near me" }).click();

  await expect(page.getByText(/km away/)).toHaveText(["10 km away", "802 km away"]);
  expect(requestTexts.join()).not.toMatch(/10\.5|14\.3/);
});

test.describe("the coordinator's pin", () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    await openApp(await createUser(server.context, { role: "coordinator" }));
    await openTab(page, "Offers");
    await pressButton(page, "New offer");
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

  test("shows an error when its coordinates are in Nigeria", async ({ page }) => {
    await page.getByLabel("Latitude").fill("9,2");
    await expect(page.getByText("This pin is outside Cameroon.")).toBeVisible();
  });
});
