import { screen } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { Keyboard } from "react-native";
import { addUser, authState, VALID_CODE } from "../support/api/auth";
import { dropResponses, getRequests, refuseRoute, setOnline } from "../support/api/server";
import { pressControl, renderApp, restartApp, typeText } from "../support/renderApp";

async function openSignIn() {
  const adapters = await renderApp();
  await pressControl("Get started");
  return adapters;
}

async function submitPhoneNumber(phoneNumber = "650635999") {
  await typeText("Phone number", phoneNumber);
  await pressControl(/I have read the privacy notice/, "checkbox");
  await pressControl("Send my code");
}

async function openCodeScreen() {
  const adapters = await openSignIn();
  await submitPhoneNumber();
  await screen.findByText("Enter your code");
  return adapters;
}

describe("welcome", () => {
  it("uses French when no device language is supported", async () => {
    getLocales.mockReturnValue([{ languageCode: "de" }]);
    await renderApp();
    expect(screen.getByText("Commencer")).toBeOnTheScreen();
  });

  it("keeps the chosen language after a restart", async () => {
    const adapters = await renderApp();
    await pressControl("Français", "radio");
    await screen.findByText("Commencer");
    await restartApp(adapters);
    expect(screen.getByText("Commencer")).toBeOnTheScreen();
  });
});

describe("sign-in form", () => {
  it("sends no code without consent", async () => {
    await openSignIn();
    await typeText("Phone number", "650635999");
    await pressControl("Send my code");
    expect(await screen.findByText("Tick this box to continue.")).toBeOnTheScreen();
    expect(getRequests("POST /auth/request-code")).toEqual([]);
  });

  it("dismisses the keyboard that would cover the consent error", async () => {
    await openSignIn();
    await typeText("Phone number", "650635999");
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
    await pressControl("Send my code");
    await screen.findByText("Tick this box to continue.");
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it("explains the format of a number that the server rejects", async () => {
    refuseRoute("POST /auth/request-code", 422, "validation_failed");
    await openSignIn();
    await submitPhoneNumber("50635999");
    expect(await screen.findByText(/nine digits and starts with 6/)).toBeOnTheScreen();
  });

  it("accepts a code that arrived although the response to its request was lost", async () => {
    dropResponses("POST /auth/request-code");
    await openSignIn();
    await submitPhoneNumber();
    await pressControl("I received a code");
    await typeText("Six-digit code", VALID_CODE);
    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });

  it("reopens the code screen after going back, without requesting another code", async () => {
    await openCodeScreen();
    await pressControl("Back");
    await pressControl("I received a code");
    expect(await screen.findByText("Enter your code")).toBeOnTheScreen();
    expect(getRequests("POST /auth/request-code")).toHaveLength(1);
  });

  it("prefixes the calling code of the chosen country", async () => {
    await openSignIn();
    await pressControl("Country code, +237");
    await pressControl("France, +33", "radio");
    await submitPhoneNumber("06 12 34 56 78");
    await screen.findByText("Enter your code");
    expect(getRequests("POST /auth/request-code")[0].body.identifier).toBe("+33 06 12 34 56 78");
  });

  it("offers only e-mail when the server has no SMS gateway", async () => {
    authState.config.signInChannels = ["email"];
    await openSignIn();
    expect(await screen.findByLabelText("E-mail address")).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "Phone" })).toBeNull();
  });

  it("names the agency in the privacy notice", async () => {
    await openSignIn();
    await pressControl(/Read the privacy notice/);
    expect(await screen.findByText(/Agence Horizon is responsible/)).toBeOnTheScreen();
  });
});

describe("code screen", () => {
  it("signs in from a pasted SMS", async () => {
    addUser({ identifier: "650635999", role: "advisor", staffName: "Paul Etoundi" });
    await openCodeScreen();
    await typeText("Six-digit code", `${VALID_CODE} is your Sanaga code. Valid for 10 min.`);
    expect(await screen.findByRole("tab", { name: "Inbox", selected: true })).toBeOnTheScreen();
  });

  it.each([
    [401, "invalid_code", /not right/],
    [401, "expired_code", /has expired/],
    [429, "too_many_attempts", /Too many wrong codes/],
  ])("explains a %i %s response", async (status, code, expectedMessage) => {
    refuseRoute("POST /auth/verify", status, code);
    await openCodeScreen();
    await typeText("Six-digit code", "111111");
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("keeps the typed code when the server is unreachable", async () => {
    await openCodeScreen();
    setOnline(false);
    await typeText("Six-digit code", VALID_CODE);
    expect(await screen.findByText(/cannot reach Sanaga/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue(VALID_CODE);
  });

  it("asks for a new code when a verification without a response consumed the typed one", async () => {
    dropResponses("POST /auth/verify");
    await openCodeScreen();
    await typeText("Six-digit code", VALID_CODE);
    await screen.findByText(/cannot reach Sanaga/);
    refuseRoute("POST /auth/verify", 401, "invalid_code");
    await pressControl("Sign in");
    expect(await screen.findByText(/this code no longer works/)).toBeOnTheScreen();
  });

  it("reopens after the app is killed", async () => {
    await restartApp(await openCodeScreen());
    expect(await screen.findByText(/^\+237.6.50.63.59.99/)).toBeOnTheScreen();
  });

  it("offers a new code once the resend delay has passed", async () => {
    await openCodeScreen();
    expect(screen.queryByText("Send a new code")).toBeNull();
    const dateSpy = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 46_000);
    await pressControl("Send a new code");
    dateSpy.mockRestore();
    expect(await screen.findByText("A new code is on its way.")).toBeOnTheScreen();
  });
});
