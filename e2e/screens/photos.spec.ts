import { createUser } from "../../backend/dev/factories.ts";
import { createPhoto } from "../../backend/dev/photoFactories.ts";
import { createRequest } from "../../backend/dev/requestFactories.ts";
import { drawJpeg } from "../../backend/dev/sampleImages.ts";
import { getButton, openTab } from "../support/controls.ts";
import { refuseRoute } from "../support/network.ts";
import { chooseImages, denyCamera } from "../support/photos.ts";
import { createBeneficiary } from "../support/requestScenario.ts";
import { expect, test } from "../support/screenFixtures.ts";

const DESCRIPTION =
  "Mon bailleur nous demande de partir à la fin du mois. J’ai deux enfants et je cherche une chambre.";
const UPLOAD_URL = "**/requests/*/photos/*";

function waitForSheetsToClose(page) {
  return expect(page.locator("[aria-modal]")).toHaveCount(0);
}

function openSupport(page, t) {
  return openTab(page, t("common.tabs.Support"));
}

/** A toast covers part of the screen until it times out. */
function waitForToastToClose(page, message) {
  return expect(page.getByText(message, { exact: true })).toHaveCount(0);
}

function waitForRefusalToastToClose(page, t, errorCode) {
  return waitForToastToClose(page, t("common.writeRefused", { reason: t(`errors.${errorCode}`) }));
}

async function fillForm(page, t) {
  await page.getByRole("radio", { name: t("enums.theme.stability") }).click();
  await page.getByLabel(t("newRequest.description.label")).fill(DESCRIPTION);
}

test("new request, from empty to uploading", async ({
  page,
  context,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  await openApp(await createBeneficiary(server));
  await openSupport(page, t);
  await getButton(page, t("support.newRequest")).click();
  await expect(getButton(page, t("newRequest.send"))).toBeVisible();
  await captureScreen("new-request-empty");

  await getButton(page, t("newRequest.send")).click();
  await expect(page.getByText(t("newRequest.theme.required"))).toBeVisible();
  await captureScreen("new-request-errors");

  await fillForm(page, t);
  await getButton(page, t("photos.add")).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("new-request-source");

  const images = [await drawJpeg("letter"), await drawJpeg("house")];
  await chooseImages(getButton(page, t("photos.source.gallery")), images);
  await expect(page.locator("img[src^='data:image/jpeg']")).toHaveCount(2);
  await captureScreen("new-request-filled");

  await page.getByRole("radio", { name: t("enums.contactChannel.phone"), exact: true }).click();
  await getButton(page, t("newRequest.send")).click();
  await expect(page.getByText(t("auth.invalidPhone"))).toBeInViewport();
  await captureScreen("new-request-phone");

  await page.getByLabel(t("newRequest.contact.phone")).fill("6 70 00 00 01");
  await context.setOffline(true);
  await expect(page.getByText(t("common.offline.notice"), { exact: true }).last()).toBeVisible();
  await captureScreen("new-request-offline");

  await getButton(page, t("newRequest.send")).click();
  await getButton(page, t("photos.removeNumbered", { number: 2 })).scrollIntoViewIfNeeded();
  await captureScreen("photos-queued");

  await page.route(UPLOAD_URL, () => undefined);
  await page.route(
    UPLOAD_URL,
    (route) => route.fulfill({ status: 422, json: { code: "invalid_image" } }),
    { times: 1 },
  );
  await context.setOffline(false);
  await expect(page.getByText(t("photos.notSent", { number: 1 }))).toBeVisible();
  await waitForRefusalToastToClose(page, t, "invalid_image");
  await getButton(page, t("photos.removeNumbered", { number: 2 })).scrollIntoViewIfNeeded();
  await captureScreen("photos-refused-and-uploading");

  await getButton(page, t("common.back")).click();
  await getButton(page, t("photos.waiting", { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreen("photos-waiting-in-list");
});

test("camera permission refused", async ({ page, server, t, openApp, captureScreen }) => {
  await denyCamera(page);
  await openApp(await createBeneficiary(server));
  await openSupport(page, t);
  await getButton(page, t("support.newRequest")).click();
  await fillForm(page, t);
  await getButton(page, t("photos.add")).click();
  await getButton(page, t("photos.source.camera")).click();
  await expect(
    page.getByRole("dialog", { name: t("photos.permission.blocked.title") }),
  ).toBeVisible();
  await captureScreen("new-request-permission");
});

test("refused phone number", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await createBeneficiary(server));
  await openSupport(page, t);
  await getButton(page, t("support.newRequest")).click();
  await fillForm(page, t);
  await page.getByRole("radio", { name: t("enums.contactChannel.sms"), exact: true }).click();
  await page.getByLabel(t("newRequest.contact.phone")).fill("6 00 00 00 00");
  await getButton(page, t("newRequest.send")).click();
  await getButton(page, t("support.queued.editRequest")).click();
  await getButton(page, t("newRequest.send")).click();
  await expect(page.getByText(t("newRequest.contact.refusedPhone"))).toBeInViewport();
  await waitForRefusalToastToClose(page, t, "validation_failed");
  await captureScreen("new-request-refused-phone");
});

test("another draft", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await createBeneficiary(server));
  await openSupport(page, t);
  await getButton(page, t("support.newRequest")).click();
  await fillForm(page, t);
  await page.route("**/requests", (route) =>
    route.request().method() === "POST"
      ? route.fulfill({ status: 409, json: { code: "request_limit" } })
      : route.continue(),
  );
  await getButton(page, t("newRequest.send")).click();
  await getButton(page, t("common.back")).click();
  await getButton(page, t("support.newRequest")).click();
  await page.getByLabel(t("newRequest.description.label")).fill("Autre chose");
  await getButton(page, t("common.close")).first().click();
  await getButton(page, DESCRIPTION).click();
  await expect(page.getByText(t("newRequest.otherDraft.title"))).toBeVisible();
  await waitForRefusalToastToClose(page, t, "request_limit");
  await captureScreen("new-request-other-draft");
});

test("request limit", async ({ page, server, t, openApp, captureScreen }) => {
  const user = await createBeneficiary(server);
  for (let count = 0; count < 3; count += 1) await createRequest(server.context, user);
  await openApp(user);
  await openSupport(page, t);
  await expect(page.getByText(t("support.list.openCount", { count: 3, max: 3 }))).toBeVisible();
  await getButton(page, t("support.newRequest")).click();
  await expect(page.getByText(t("newRequest.limit.message"))).toBeVisible();
  await captureScreen("new-request-limit");

  await getButton(page, t("newRequest.limit.openDraft")).click();
  await getButton(page, t("pin.offer.decline")).click();
  await waitForToastToClose(page, t("pin.offer.declined"));
  await captureScreen("new-request-limit-draft");

  await fillForm(page, t);
  await getButton(page, t("newRequest.discard.action")).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("new-request-discard");
});

test("sent photos and the viewer", async ({ page, context, server, t, openApp, captureScreen }) => {
  const user = await createBeneficiary(server);
  const request = await createRequest(server.context, user, { description: DESCRIPTION });
  await createPhoto(server.context, user, request.id, "letter");
  await createPhoto(server.context, user, request.id, "house");
  await openApp(user);
  await openSupport(page, t);
  await getButton(page, DESCRIPTION).click();
  await expect(page.locator("img[src^='data:image/jpeg']")).toHaveCount(2);
  await captureScreen("photos-sent");

  const stalledRoutes = [];
  await page.route("**/photos/*size=full", (route) => void stalledRoutes.push(route));
  await getButton(page, t("photos.numbered", { number: 1 })).click();
  await expect(page.getByText(t("photos.viewer.loading"))).toBeVisible();
  await captureScreen("photos-viewer-loading");

  await stalledRoutes[0].continue();
  await expect(page.getByText(t("photos.viewer.loading"))).toBeHidden();
  await page.unrouteAll();
  await captureScreen("photos-viewer");

  await getButton(page, t("photos.viewer.remove")).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("photos-remove");
  await getButton(page, t("photos.removal.cancel")).click();
  await waitForSheetsToClose(page);

  await context.setOffline(true);
  await page.getByRole("radio", { name: t("photos.numbered", { number: 2 }) }).click();
  await expect(page.getByText(t("photos.viewer.offline"))).toBeVisible();
  await captureScreen("photos-viewer-offline");
});

test("photos that do not load", async ({ page, server, t, openApp, captureScreen }) => {
  const user = await createBeneficiary(server);
  const request = await createRequest(server.context, user, { description: DESCRIPTION });
  await createPhoto(server.context, user, request.id, "letter");
  await refuseRoute(page, "**/photos/*size=*", 503, "service_unavailable");
  await openApp(user);
  await openSupport(page, t);
  await getButton(page, DESCRIPTION).click();
  await getButton(page, t("photos.numbered", { number: 1 })).click();
  await expect(page.getByText(t("errors.service_unavailable"))).toBeVisible();
  await captureScreen("photos-viewer-error");
});

test("profile photo", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await createUser(server.context));
  await getButton(page, t("photos.profile.add")).click();
  await chooseImages(getButton(page, t("photos.source.gallery")), [await drawJpeg("portrait")]);
  await expect(page.locator("img[src^='data:image/jpeg']")).toHaveCount(1);
  await captureScreen("photos-profile");

  await getButton(page, t("photos.profile.change")).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("photos-profile-source");
});
