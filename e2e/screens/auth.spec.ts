import { expect, test } from "../support/screenFixtures.ts";

test("welcome, sign-in, privacy notice and code", async ({
  page,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  await openApp();
  await expect(page.getByText(t("auth.welcome.message"))).toBeVisible();
  await captureScreen("auth-welcome");

  await page.getByRole("button", { name: t("auth.welcome.start") }).click();
  await page.getByRole("button", { name: t("auth.signIn.sendCode") }).click();
  await expect(page.getByText(t("auth.invalidPhone"))).toBeVisible();
  await captureScreen("auth-sign-in-errors");

  await page.getByRole("button", { name: t("auth.country") }).click();
  await captureScreen("auth-country");
  await page.getByRole("radio", { name: t("auth.countries.cameroon") }).click();
  await page.getByLabel(t("auth.phoneNumber")).fill("6 70 00 00 01");
  await page.getByRole("checkbox").click();
  await captureScreen("auth-sign-in");

  await page.getByRole("button", { name: t("auth.signIn.readNotice") }).click();
  await expect(page.getByText(t("privacy.introduction"))).toBeVisible();
  await captureScreen("auth-privacy-notice");

  await page.getByRole("button", { name: t("common.back") }).click();
  await page.getByRole("button", { name: t("auth.signIn.sendCode") }).click();
  await page.getByLabel(t("auth.code.label")).fill("120");
  await captureScreen("auth-code");

  server.clock.advanceTime(11 * 60_000);
  await page.getByLabel(t("auth.code.label")).fill("120456");
  await expect(page.getByText(t("errors.expired_code"))).toBeVisible();
  await captureScreen("auth-code-expired");
});
