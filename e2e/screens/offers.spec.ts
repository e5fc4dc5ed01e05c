import { createOpportunity, createUser } from "../../backend/dev/factories.ts";
import { seedDatabase } from "../../backend/dev/seed/index.ts";
import { editOpportunity } from "../../backend/src/modules/opportunityAdmin/service.ts";
import { getButton, openTab, pressButton } from "../support/controls.ts";
import { LONG_TITLE } from "../support/longText.ts";
import { deferRefusal } from "../support/network.ts";
import { expect, test } from "../support/screenFixtures.ts";

const LIST_URL = /\/coordinator\/opportunities\?/;

test("offer list and form", async ({ page, server, t, openApp, captureScreen }) => {
  const { coordinator } = await seedDatabase(server.context);
  await openApp(coordinator);
  await openTab(page, t("common.tabs.Offers"));
  await expect(
    page.getByRole("button", { name: t("offers.actions", { title: "" }) }).first(),
  ).toBeVisible();
  await captureScreen("offers-list");

  await page.getByLabel(t("offers.search")).fill("zzz");
  await expect(page.getByText(t("offers.noResult.title"))).toBeVisible();
  await captureScreen("offers-no-result");

  await pressButton(page, t("offers.add"));
  await page.getByRole("radio", { name: "Français" }).click();
  await page.getByLabel(t("offers.fields.titleFr")).fill("Formation en pâtisserie");
  await captureScreen("offers-form");

  await pressButton(page, t("offers.form.publish"));
  await expect(page.getByText(t("offers.form.required")).first()).toBeInViewport();
  await captureScreen("offers-form-errors");

  await page
    .getByLabel(t("offers.fields.address"), { exact: true })
    .fill("Carrefour Mvog-Mbi, Yaounde");
  await expect(page.getByLabel(t("map.location.lat"))).not.toHaveValue("");
  await page
    .getByRole("heading", { name: t("offers.form.locationSection"), exact: true })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen("offers-form-location");

  await page
    .getByText(t("offers.form.criteriaSection"))
    .evaluate((element) => element.scrollIntoView());
  await captureScreen("offers-form-criteria");
  await page.getByLabel(t("offers.fields.contactUrl")).fill("voir l’affiche");
  await pressButton(page, t("offers.form.publish"));
  await expect(page.getByText(t("offers.form.invalidUrl"))).toBeInViewport();
  await captureScreen("offers-form-contact");

  await page.reload();
  await openTab(page, t("common.tabs.Offers"));
  await expect(getButton(page, t("offers.unsaved.action"))).toBeVisible();
  await captureScreen("offers-unsaved");
  await pressButton(page, t("offers.unsaved.action"));
  await pressButton(page, t("offers.preview"));
  await expect(page.getByText(t("offers.previewNotice"))).toBeVisible();
  await captureScreen("offers-preview");
});

test("an offer with a long title", async ({ page, server, t, openApp, captureScreen }) => {
  const offer = await createOpportunity(server.context, { titleFr: LONG_TITLE, titleEn: "" });
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await openTab(page, t("common.tabs.Offers"));
  await pressButton(page, t("offers.actions", { title: LONG_TITLE }));
  await captureScreen("offers-actions");
  await pressButton(page, t("offers.close.label"));
  await captureScreen("offers-close");
  await pressButton(page, t("common.cancel"));

  await pressButton(page, /^Technicien/);
  await page.getByLabel(t("offers.fields.organiser")).fill("Soleil du Wouri");
  await editOpportunity(server.context, offer.id, { ...offer, town: "Edéa" });
  await pressButton(page, t("common.save"));
  await expect(page.getByText(t("errors.edit_conflict"))).toBeVisible();
  await captureScreen("offers-conflict");
  await pressButton(page, t("offers.form.viewStoredVersion"));
  await captureScreen("offers-conflict-preview");
});

test("a closed offer", async ({ page, server, t, openApp, captureScreen }) => {
  const offer = await createOpportunity(server.context, {
    status: "closed",
    deadline: "2026-06-30",
  });
  const offerUrl = `**/coordinator/opportunities/${offer.id}`;
  const sendRefusal = await deferRefusal(page, offerUrl);
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await openTab(page, t("common.tabs.Offers"));
  await pressButton(page, "Ateliers du Wouri");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("offers-form-loading");

  sendRefusal();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("offers-form-load-error");

  await page.unroute(offerUrl);
  await pressButton(page, t("common.retry"));
  await pressButton(page, t("offers.form.republish"));
  await expect(page.getByText(t("offers.form.pastDeadline"))).toBeInViewport();
  await captureScreen("offers-form-past-deadline");
});

test("loading, error and empty list", async ({ page, server, t, openApp, captureScreen }) => {
  const sendRefusal = await deferRefusal(page, LIST_URL);
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await openTab(page, t("common.tabs.Offers"));
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("offers-loading");

  sendRefusal();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("offers-error");

  await page.unroute(LIST_URL);
  await pressButton(page, t("common.retry"));
  await expect(page.getByText(t("offers.empty.title"))).toBeVisible();
  await captureScreen("offers-empty");
});

test("offline list and form", async ({ page, context, server, t, openApp, captureScreen }) => {
  await createOpportunity(server.context);
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await openTab(page, t("common.tabs.Offers"));
  await pressButton(page, "Ateliers du Wouri");
  await page.getByLabel(t("offers.fields.organiser")).fill("Soleil du Wouri");

  await context.setOffline(true);
  await pressButton(page, t("common.save"));
  await expect(page.getByText(t("errors.network_error"))).toBeVisible();
  await captureScreen("offers-form-offline");

  await pressButton(page, t("common.close"));
  await pressButton(page, t("common.discard.confirm"));
  await expect(getButton(page, t("offers.add"))).toBeVisible();
  await captureScreen("offers-offline");

  await pressButton(page, "Ateliers du Wouri");
  await expect(page.getByText(t("common.offline.message"))).toBeVisible();
  await captureScreen("offers-form-unavailable");
});
