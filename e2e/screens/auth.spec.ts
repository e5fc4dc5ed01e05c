import { getButton, pressButton } from "../support/controls.ts";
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

  await pressButton(page, t("auth.welcome.start"));
  await expect(page.getByText(t("auth.signIn.message"))).toBeVisible();
  await captureScreen("auth-sign-in");
  await pressButton(page, t("auth.signIn.sendCode"));
  await expect(page.getByText(t("auth.invalidPhone"))).toBeInViewport();
  await captureScreen("auth-sign-in-errors");

  await pressButton(page, t("auth.country"));
  await captureScreen("auth-country");
  await page.getByRole("radio", { name: t("auth.countries.cameroon") }).click();
  await page.getByLabel(t("auth.phoneNumber")).fill("6 70 00 00 01");
  await page.getByRole("checkbox").click();

  await pressButton(page, t("auth.signIn.readNotice"));
  await expect(page.getByText(t("privacy.introduction"))).toBeVisible();
  await captureScreen("auth-privacy-notice");

  await pressButton(page, t("common.back"));
  await pressButton(page, t("auth.signIn.sendCode"));
  await page.getByLabel(t("auth.code.label")).fill("120");
  await captureScreen("auth-code");

  server.clock.advanceTime(11 * 60_000);
  await page.clock.setSystemTime(server.clock.now());
  await expect(getButton(page, t("auth.code.resend"))).toBeVisible();
  await page.getByLabel(t("auth.code.label")).fill("120456");
  await expect(page.getByText(t("errors.expired_code"))).toBeInViewport();
  await captureScreen("auth-code-expired");
});

test("sign-in by e-mail without a connection", async ({ page, t, openApp, captureScreen }) => {
  await page.route(/\/(config|auth\/request-code)$/, (route) => route.abort());
  await openApp();
  await pressButton(page, t("auth.welcome.start"));
  await pressButton(page, t("auth.signIn.readNotice"));
  await expect(page.getByText(t("privacy.controllerUnavailable"))).toBeVisible();
  await captureScreen("auth-privacy-notice-offline");

  await pressButton(page, t("common.back"));
  await page.getByRole("radio", { name: t("auth.channel.email") }).click();
  await page.getByLabel(t("auth.emailAddress")).fill("marie-bernadette.ngombock@sanaga.example");
  await page.getByRole("checkbox").click();
  await pressButton(page, t("auth.signIn.sendCode"));
  await expect(page.getByText(t("errors.network_error"))).toBeVisible();
  await captureScreen("auth-sign-in-offline");

  await pressButton(page, t("auth.signIn.enterCode"));
  await expect(page.getByText(t("auth.code.title"))).toBeVisible();
  await captureScreen("auth-code-email");
});
