import { createOpportunity, createUser } from "../../backend/dev/factories.ts";
import { seedDatabase } from "../../backend/dev/seed/index.ts";
import { editOpportunity } from "../../backend/src/modules/opportunityAdmin/service.ts";
import { expect, test } from "../support/screenFixtures.ts";

const LONG_TITLE =
  "Technicien de maintenance des installations solaires et des groupes électrogènes pour les centres de santé communautaire";

test("offer list and form", async ({ page, server, t, openApp, captureScreen }) => {
  const { coordinator } = await seedDatabase(server.context);
  await openApp(coordinator);
  await page.getByRole("tab", { name: t("common.tabs.Offers") }).click();
  await expect(
    page.getByRole("button", { name: t("offers.actions", { title: "" }) }).first(),
  ).toBeVisible();
  await captureScreen("offers-list");

  await page.getByLabel(t("offers.search")).fill("zzz");
  await expect(page.getByText(t("offers.noResult.title"))).toBeVisible();
  await captureScreen("offers-no-result");

  await page.getByRole("button", { name: t("offers.add") }).click();
  await page.getByRole("radio", { name: "Français" }).click();
  await page.getByLabel(t("offers.fields.titleFr")).fill("Formation en pâtisserie");
  await captureScreen("offers-form");

  await page.getByRole("button", { name: t("offers.form.publish") }).click();
  await expect(page.getByText(t("offers.form.required")).first()).toBeVisible();
  await captureScreen("offers-form-errors");

  await page
    .getByLabel(t("offers.fields.address"), { exact: true })
    .fill("Carrefour Mvog-Mbi, Yaounde");
  await expect(page.getByLabel(t("offers.fields.lat"))).not.toHaveValue("");
  await page
    .getByRole("heading", { name: t("offers.form.locationSection"), exact: true })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen("offers-form-location");

  await page
    .getByText(t("offers.form.criteriaSection"))
    .evaluate((element) => element.scrollIntoView());
  await captureScreen("offers-form-criteria");
  await page.getByLabel(t("offers.fields.contactUrl")).scrollIntoViewIfNeeded();
  await captureScreen("offers-form-contact");
});

test("an offer with a long title", async ({ page, server, t, openApp, captureScreen }) => {
  const offer = await createOpportunity(server.context, { titleFr: LONG_TITLE, titleEn: "" });
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await page.getByRole("tab", { name: t("common.tabs.Offers") }).click();
  await page.getByRole("button", { name: t("offers.actions", { title: LONG_TITLE }) }).click();
  await captureScreen("offers-actions");
  await page.getByRole("button", { name: t("offers.close.label") }).click();
  await captureScreen("offers-close");
  await page.getByRole("button", { name: t("common.cancel") }).click();

  await page.getByRole("button", { name: /^Technicien/ }).click();
  await page.getByLabel(t("offers.fields.organiser")).fill("Soleil du Wouri");
  await editOpportunity(server.context, offer.id, { ...offer, town: "Edéa" });
  await page.getByRole("button", { name: t("common.save") }).click();
  await expect(page.getByText(t("errors.edit_conflict"))).toBeVisible();
  await captureScreen("offers-conflict");
  await page.getByRole("button", { name: t("offers.form.viewStoredVersion") }).click();
  await captureScreen("offers-preview");
});

test("no offers", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await page.getByRole("tab", { name: t("common.tabs.Offers") }).click();
  await expect(page.getByText(t("offers.empty.title"))).toBeVisible();
  await captureScreen("offers-empty");
});
