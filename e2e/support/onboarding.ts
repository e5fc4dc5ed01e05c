import { expect } from "./fixtures.ts";

export async function signInByPhone(page, server, phoneNumber = "650635999") {
  await page.getByRole("button", { name: "Get started" }).click();
  await page.getByLabel("Phone number").fill(phoneNumber);
  await page.getByRole("checkbox").click();
  await page.getByRole("button", { name: "Send my code" }).click();
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
  await page.getByLabel("Six-digit code").fill(server.sentMessages.at(-1).text);
}

export async function completeIdentityStep(page) {
  await page.getByLabel("Full name").fill("Aïcha Ngono");
  await page.getByRole("radio", { name: "Returning migrant" }).click();
  await page.getByRole("button", { name: "Region where you live" }).click();
  await page.getByRole("radio", { name: "Littoral" }).click();
  await page.getByRole("button", { name: "Year of birth" }).click();
  await page.getByRole("button", { name: "Confirm" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("heading", { name: "Your background" })).toBeVisible();
}

/** Leaves the last step unsubmitted. */
export async function fillMatchingSteps(page) {
  await page.getByRole("radio", { name: "Secondary" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("checkbox", { name: "Welding" }).click();
  await page.getByRole("checkbox", { name: "Driving" }).click();
  await page.getByRole("checkbox", { name: "A job" }).click();
}
