import { readFile } from "node:fs/promises";
import { createUser } from "../../backend/dev/factories.ts";
import { createMessage, createRequest } from "../../backend/dev/requestFactories.ts";
import { openTab, pressButton } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";
import { enterPin, suspendApp } from "../support/pin.ts";
import { createBeneficiary } from "../support/requestScenario.ts";

async function submitPhoneNumberAndCode(page, server, phoneNumber) {
  await page.getByRole("textbox", { name: "Phone number" }).fill(phoneNumber);
  await pressButton(page, "Send my code");
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
  await page.getByLabel("Six-digit code").fill(server.sentMessages.at(-1).text);
}

test("acceptance 12: a confirmed deletion ends access to the data and removes the name from the old request", async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  // The count of remaining days would change at midnight.
  server.clock.setTime("2027-03-10T12:00:00+01:00");
  await page.clock.setSystemTime(server.clock.now());
  await secondPage.clock.setSystemTime(server.clock.now());
  const user = await createBeneficiary(
    server,
    { fullName: "Aïcha Ngono" },
    { authId: "+237671234567" },
  );
  const advisor = await createUser(server.context, { role: "advisor" });
  const request = await createRequest(server.context, user, {
    advisorId: advisor.id,
    state: "in_progress",
  });
  await createMessage(server.context, request, advisor, {
    body: "Bonjour Aïcha, je vous appelle demain.",
  });

  await test.step("the beneficiary requests deletion", async () => {
    await openApp(user);
    await openTab(page, "Profile");
    await pressButton(page, "Delete my account");
    await pressButton(page, "Ask for deletion");
    await pressButton(page, "Yes, delete my account");
    await expect(page.getByText("We have your request")).toBeVisible();
  });

  await test.step("the coordinator confirms", async () => {
    await openApp(await createUser(server.context, { role: "coordinator" }), secondPage);
    await openTab(secondPage, "Deletions, 1 waiting");
    await expect(secondPage.getByText("30 days left")).toBeVisible();
    await pressButton(secondPage, "Erase this account");
    await pressButton(secondPage, "Yes, erase everything");
    await expect(secondPage.getByText("No account to erase")).toBeVisible();
  });

  await test.step("the beneficiary's phone wipes the account", async () => {
    await expect(page.getByText("Your account has been deleted")).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(user.id);
  });

  await test.step("the same number signs in to an empty account", async () => {
    await page.getByRole("checkbox").click();
    await submitPhoneNumberAndCode(page, server, "671234567");
    await expect(page.getByRole("textbox", { name: "Full name" })).toHaveValue("");
  });

  await test.step("the advisor's view of the old request shows no name", async () => {
    await openApp(advisor, secondPage);
    await secondPage.getByRole("radio", { name: /Closed/ }).click();
    await pressButton(secondPage, /Deleted account/);
    await expect(secondPage.getByRole("heading", { name: "Deleted account" })).toBeVisible();
    await expect(secondPage.getByText(/Aïcha|Ngono/)).toHaveCount(0);
  });
});

test("the export is readable JSON of the user's data", async ({ page, server, openApp }) => {
  await openApp(await createBeneficiary(server));
  await openTab(page, "Profile");
  await pressButton(page, "Export my data");

  const download = page.waitForEvent("download");
  await pressButton(page, "Create my file");

  const json = await readFile(await (await download).path(), "utf8");
  expect(json).toContain('\n    "fullName": "Aïcha Ngono"');
});

test("a code sent to a new number changes the sign-in identifier", async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createBeneficiary(server, {}, { authId: "+237671234567" }));
  await openTab(page, "Profile");
  await pressButton(page, "My phone number");

  await submitPhoneNumberAndCode(page, server, "6 99 88 77 66");

  await expect(
    page.getByRole("button", { name: /My phone number, \+237\s6\s99\s88\s77\s66/ }),
  ).toBeVisible();
});

test("the PIN lock covers an open sheet, which is still open after unlocking", async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createBeneficiary(server));
  await openTab(page, "Profile");
  await pressButton(page, "PIN lock");
  await enterPin(page, "2580");
  await enterPin(page, "2580");
  await pressButton(page, "Language");
  const option = page.getByRole("radio", { name: "Français" });
  const isOptionOnTop = () =>
    option.evaluate((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
  await expect.poll(isOptionOnTop).toBe(true);

  await suspendApp(page, 61_000);
  await expect(page.getByText("Enter your PIN")).toBeVisible();
  expect(await isOptionOnTop()).toBe(false);

  await enterPin(page, "2580");
  await expect.poll(isOptionOnTop).toBe(true);
});
