import { createUser } from "../../backend/dev/factories.ts";
import { createPhoto } from "../../backend/dev/photoFactories.ts";
import { createRequest } from "../../backend/dev/requestFactories.ts";
import {
  createNoiseImage,
  drawCameraJpeg,
  drawJpeg,
  inspectImage,
} from "../../backend/dev/sampleImages.ts";
import { photos } from "../../backend/src/db/tables/photos.ts";
import { supportRequests } from "../../backend/src/db/tables/requests.ts";
import { readPhotoFile } from "../../backend/src/modules/photos/photoFiles.ts";
import { expect, test } from "../support/fixtures.ts";
import { getButton, openTab } from "../support/controls.ts";
import { chooseImages, denyCamera } from "../support/photos.ts";
import { createBeneficiary } from "../support/requestScenario.ts";

const DESCRIPTION = "My landlord has asked us to leave by the end of the month.";

async function fillForm(page) {
  await openTab(page, "Support");
  await getButton(page, "New request").click();
  await page.getByRole("radio", { name: "Stability" }).click();
  await page.getByLabel("Tell us what is happening").fill(DESCRIPTION);
}

async function addPhoto(page, content, mimeType = undefined) {
  await getButton(page, "Add a photo").click();
  await chooseImages(getButton(page, "Choose from gallery"), [content], mimeType);
  await expect(getButton(page, "Remove photo 1")).toBeVisible({ timeout: 60_000 });
}

function countRequests(server) {
  return server.context.database.$count(supportRequests);
}

/** Presses Send and returns the JPEG as it leaves the app. */
async function sendAndCaptureUpload(page) {
  const [upload] = await Promise.all([
    page.waitForRequest("**/requests/*/photos/*"),
    getButton(page, "Send request").click(),
  ]);
  const form = await new Response(upload.postDataBuffer(), {
    headers: upload.headers(),
  }).formData();
  return Buffer.from(await form.get("photo").arrayBuffer());
}

async function waitForStoredPhoto({ context }) {
  await expect.poll(async () => await context.database.$count(photos)).toBe(1);
  const [photo] = await context.database.select().from(photos);
  return inspectImage(await readPhotoFile(context, photo.storageKey, "full"));
}

test("acceptance 7: a fourth open request is refused and nothing is created", async ({
  page,
  server,
  openApp,
}) => {
  const user = await createBeneficiary(server);
  await createRequest(server.context, user);
  await createRequest(server.context, user);
  // Without the socket, the app does not learn of the third request, sent from another phone.
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await openApp(user);
  await fillForm(page);
  await createRequest(server.context, user);

  await getButton(page, "Send request").click();

  await expect(getButton(page, /You already have 3 open requests/)).toBeVisible();
  expect(await countRequests(server)).toBe(3);
});

test("acceptance 7: at three open requests the limit is shown before any typing", async ({
  page,
  server,
  openApp,
}) => {
  const user = await createBeneficiary(server);
  for (let count = 0; count < 3; count += 1) await createRequest(server.context, user);
  await openApp(user);
  await openTab(page, "Support");
  await expect(page.getByText("3 of 3 open")).toBeVisible();

  await getButton(page, "New request").click();

  await expect(page.getByRole("heading", { name: "You have 3 open requests" })).toBeVisible();
});

test("acceptance 11: with the camera denied, the request still sends without a photo", async ({
  page,
  server,
  openApp,
}) => {
  await denyCamera(page);
  await openApp(await createBeneficiary(server));
  await fillForm(page);
  await getButton(page, "Add a photo").click();
  await getButton(page, "Take a photo").click();
  await expect(page.getByText("The camera is turned off")).toBeVisible();

  await getButton(page, "Continue without a photo").click();
  await getButton(page, "Send request").click();

  await expect(page.getByText("We have your request.")).toBeVisible();
  expect(await countRequests(server)).toBe(1);
});

test("a JPEG with orientation 6 and GPS tags leaves and arrives upright with no metadata", async ({
  page,
  server,
  openApp,
}) => {
  const original = await drawCameraJpeg("house", 2400);
  expect(await inspectImage(original)).toMatchObject({ width: 1800, height: 2400, hasExif: true });
  await openApp(await createBeneficiary(server));
  await fillForm(page);
  await addPhoto(page, original);

  const upload = await inspectImage(await sendAndCaptureUpload(page));

  for (const image of [upload, await waitForStoredPhoto(server)]) {
    expect(image).toMatchObject({ width: 1600, height: 1200, hasExif: false });
    // The sky is blue and the ground is red.
    expect(image.topLeftPixel.blue).toBeGreaterThan(image.topLeftPixel.red);
  }
});

test("a detailed PNG leaves as a JPEG under 1 MB, not enlarged", async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createBeneficiary(server));
  await fillForm(page);
  await addPhoto(page, await createNoiseImage(1400).png().toBuffer(), "image/png");

  const upload = await sendAndCaptureUpload(page);

  expect(upload.length).toBeLessThan(1_000_000);
  expect(await inspectImage(upload)).toMatchObject({ format: "jpeg", width: 1400 });
});

test("a photo whose upload is cut is sent after a restart", async ({ page, server, openApp }) => {
  await openApp(await createBeneficiary(server));
  await fillForm(page);
  await addPhoto(page, await drawJpeg("letter"));
  await page.route("**/requests/*/photos/*", (route) => route.abort());
  await sendAndCaptureUpload(page);

  await page.goto("about:blank");
  await page.unrouteAll();
  await page.goto(server.url);

  expect(await waitForStoredPhoto(server)).toMatchObject({ width: 900, height: 1200 });
});

test("a profile photo arrives at the size of an avatar", async ({ page, server, openApp }) => {
  await openApp(await createUser(server.context, { language: "en" }));
  await getButton(page, "Add my photo").click();

  await chooseImages(getButton(page, "Take a photo"), [await drawCameraJpeg("portrait", 2400)]);

  expect(await waitForStoredPhoto(server)).toMatchObject({ width: 640, height: 640 });
});

test.describe("the advisor's viewer", () => {
  async function getPhotoWidth(page) {
    const { width } = await page.getByRole("img", { name: "Photo 1 of 2" }).boundingBox();
    return Math.round(width);
  }

  test.beforeEach(async ({ page, server, openApp }) => {
    const advisor = await createUser(server.context, { role: "advisor", language: "en" });
    const owner = await createBeneficiary(server);
    const request = await createRequest(server.context, owner, { advisorId: advisor.id });
    await createPhoto(server.context, owner, request.id, "letter");
    await createPhoto(server.context, owner, request.id, "house");
    await openApp(advisor);
    await getButton(page, "Aïcha Ngono").click();
    await getButton(page, /^Photo 1,/).click();
    await expect.poll(() => getPhotoWidth(page)).toBe(360);
  });

  test("swipes to the next photo", async ({ page }) => {
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(80, 400, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByRole("heading", { name: "Photo 2 of 2" })).toBeVisible();
  });

  test("zooms with a pinch", async ({ page, context }) => {
    const devTools = await context.newCDPSession(page);
    const sendTouches = (type, offset) =>
      devTools.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: [-offset, offset].map((x, id) => ({ id, x: 180 + x, y: 400 })),
      });
    await sendTouches("touchStart", 20);
    for (let offset = 30; offset <= 160; offset += 10) await sendTouches("touchMove", offset);
    await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(720);
  });

  test("zooms with the toolbar button", async ({ page }) => {
    await getButton(page, "Zoom").click();
    await expect.poll(() => getPhotoWidth(page)).toBe(900);
  });

  test("rotates a portrait photo to landscape", async ({ page }) => {
    await getButton(page, "Rotate").click();
    const photo = page.getByRole("img", { name: "Photo 1 of 2" });
    await expect.poll(() => photo.boundingBox()).toMatchObject({ width: 360, height: 270 });
  });
});
