import { createUser } from "../../backend/dev/factories.ts";
import { expect, test } from "../support/fixtures.ts";

test("acceptance 1: the welcome screen follows the device and switches language at once", async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(page.getByRole("heading", { name: "Your next step starts here." })).toBeVisible();

  await page.getByRole("radio", { name: "Français" }).click();

  await expect(page.getByRole("heading", { name: "Votre avenir commence ici." })).toBeVisible();
  await expect(page.getByRole("button", { name: "Commencer" })).toBeVisible();
});

test("an advisor signs in with an e-mailed code and reaches the Inbox", async ({
  page,
  server,
  openApp,
}) => {
  await createUser(server.context, { authId: "paul@sanaga.example", role: "advisor" });
  await openApp();

  await page.getByRole("button", { name: "Get started" }).click();
  await page.getByRole("radio", { name: "E-mail" }).click();
  await page.getByLabel("E-mail address").fill(" Paul@Sanaga.example ");
  await page.getByRole("checkbox").click();
  await page.getByRole("button", { name: "Send my code" }).click();
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
  await page.getByLabel("Six-digit code").fill(server.sentMessages[0].text);

  await expect(page.getByRole("tab", { name: "Inbox", selected: true })).toBeVisible();
});

test("the offline notice follows the connection", async ({ page, context, server, openApp }) => {
  await openApp(await createUser(server.context, { role: "advisor" }));
  await expect(page.getByRole("tab", { name: "Inbox" })).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText("You are offline.")).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText("You are offline.")).toBeHidden();
});

test("an unchanged account is revalidated with a 304 after a restart", async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createUser(server.context));
  await expect(page.getByRole("heading", { name: "About you" })).toBeVisible();

  // Entry names are encrypted, so the test cannot observe when the account has been stored.
  await expect(async () => {
    const response = page.waitForResponse(`${server.url}/me`);
    await page.reload();
    expect((await response).status()).toBe(304);
  }).toPass({ timeout: 30_000 });
});
