import { screen } from "@testing-library/react-native";
import { VALID_CODE } from "../support/api/auth";
import { dropResponses, getRequests, refuseRoute } from "../support/api/server";
import { pressControl, restartApp, typeText } from "../support/renderApp";
import { openSettings } from "./openSettings";

const NEW_NUMBER_ROW = /^My phone number, \+237.6.50.63.59.99/;

describe("identifier change", () => {
  async function submitNewNumber() {
    const settings = await openSettings();
    await pressControl(/My phone number/);
    await typeText("Phone number", "650635999");
    await pressControl("Send my code");
    return settings;
  }

  it("shows the new number after the correct code", async () => {
    await submitNewNumber();
    await typeText("Six-digit code", VALID_CODE);
    expect(await screen.findByRole("button", { name: NEW_NUMBER_ROW })).toBeOnTheScreen();
  });

  it("shows the new number when only the response was lost", async () => {
    dropResponses("PUT /me/identifier");
    await submitNewNumber();
    await typeText("Six-digit code", VALID_CODE);
    expect(await screen.findByRole("button", { name: NEW_NUMBER_ROW })).toBeOnTheScreen();
  });

  it("reports an incorrect code after one attempt", async () => {
    await submitNewNumber();
    await typeText("Six-digit code", "999999");
    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
    expect(getRequests("PUT /me/identifier")).toHaveLength(1);
  });

  it("clears the code error when another number is entered", async () => {
    await submitNewNumber();
    await typeText("Six-digit code", "999999");
    await screen.findByText(/That code is not right/);
    await pressControl("Back");
    await typeText("Phone number", "650635000");
    await pressControl("Send my code");
    await screen.findByText("Enter your code");
    expect(screen.queryByText(/That code is not right/)).toBeNull();
  });

  it.each([
    [422, "validation_failed", /nine digits and starts with 6/],
    [409, "identifier_in_use", /You already sign in with this one/],
    [503, "delivery_failed", /We could not send the code/],
  ])("explains status %i %s beside the form", async (status, code, expectedMessage) => {
    refuseRoute("POST /me/identifier/request-code", status, code);
    await submitNewNumber();
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("resumes at the code after a restart", async () => {
    const { adapters } = await submitNewNumber();
    await screen.findByText("Enter your code");
    await restartApp(adapters);
    await pressControl("Profile", "tab");
    await pressControl(/My phone number/);
    expect(await screen.findByText("Enter your code")).toBeOnTheScreen();
  });

  it("leaves no unsent work once it is complete", async () => {
    await submitNewNumber();
    await typeText("Six-digit code", VALID_CODE);
    await pressControl("Sign out");
    expect(await screen.findByText("Sign out of this phone?")).toBeOnTheScreen();
  });
});
