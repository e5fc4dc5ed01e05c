import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, Modal, Platform } from "react-native";
import { runSystemActivity } from "../../src/device/systemActivity";
import { savePin } from "../../src/store/pinStorage";
import { createFakeAdapters } from "../support/adapters";
import { addUser, VALID_CODE } from "../support/api/auth";
import { setOnline } from "../support/api/server";
import { pressControl, renderApp, restartApp, typeText } from "../support/renderApp";
import { openSettings } from "./openSettings";

const PIN = "2580";
const INCORRECT_PIN = "1111";
const MINUTE_MS = 60_000;

const appStateListeners = new Set();
const getSystemTime = Date.now;

beforeEach(() => {
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  Date.now = getSystemTime;
});

function setAppState(appState) {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
}

function suspendApp(durationMs) {
  setAppState("background");
  Date.now = () => getSystemTime() + durationMs;
  setAppState("active");
}

async function enterPin(title, pin) {
  await screen.findByText(title);
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
}

async function enterIncorrectPin(expectedAttemptCount) {
  await enterPin("Enter your PIN", INCORRECT_PIN);
  return screen.findByText(`Wrong PIN. You have ${expectedAttemptCount} tr`, { exact: false });
}

async function startLockedApp() {
  const user = addUser();
  const adapters = createFakeAdapters();
  await savePin(adapters.secureStorage, user.id, PIN);
  await renderApp({ user, adapters });
  return { user, adapters };
}

async function unlockAndOpenSettings() {
  const app = await startLockedApp();
  await enterPin("Enter your PIN", PIN);
  await pressControl("Profile", "tab");
  await screen.findByText("Settings");
  return app;
}

async function signIn(user) {
  await typeText("Phone number", user.identifier);
  await pressControl(/I have read the privacy notice/, "checkbox");
  await pressControl("Send my code");
  await typeText("Six-digit code", VALID_CODE);
}

describe("PIN settings", () => {
  it("locks the next start once a PIN is chosen", async () => {
    const { adapters } = await openSettings();
    await pressControl("PIN lock, Off");
    await enterPin("Choose a PIN", PIN);
    await enterPin("Enter it once more", PIN);
    await screen.findByText("Your PIN is on.");
    await restartApp(adapters);
    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
    expect(screen.queryByText("Profile", { includeHiddenElements: true })).toBeNull();
  });

  it("starts again when the two entries differ", async () => {
    await openSettings();
    await pressControl("PIN lock, Off");
    await enterPin("Choose a PIN", PIN);
    await enterPin("Enter it once more", INCORRECT_PIN);
    expect(await screen.findByText(/The two PINs were different/)).toBeOnTheScreen();
  });

  it("offers no change without the current PIN", async () => {
    await unlockAndOpenSettings();
    await pressControl("PIN lock, On");
    await enterPin("Enter your current PIN", INCORRECT_PIN);
    await screen.findByText(/Wrong PIN/);
    expect(screen.queryByText("Turn off the PIN")).toBeNull();
  });

  it("starts unlocked once the PIN is turned off", async () => {
    const { adapters } = await unlockAndOpenSettings();
    await pressControl("PIN lock, On");
    await enterPin("Enter your current PIN", PIN);
    await pressControl("Turn off the PIN");
    await screen.findByText("Your PIN is off.");
    await restartApp(adapters);
    expect(await screen.findByRole("tab", { name: "Profile" })).toBeOnTheScreen();
  });
});

describe("lock after the background", () => {
  it("stays unlocked after 50 seconds", async () => {
    await unlockAndOpenSettings();
    suspendApp(50_000);
    expect(screen.getByText("Settings")).toBeOnTheScreen();
  });

  it("locks after a minute", async () => {
    await unlockAndOpenSettings();
    suspendApp(MINUTE_MS);
    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
    expect(screen.queryByText("Settings")).toBeNull();
  });

  it("locks when the clock was set back", async () => {
    await unlockAndOpenSettings();
    suspendApp(-MINUTE_MS);
    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });

  it("stays unlocked after five minutes in the camera", async () => {
    await unlockAndOpenSettings();
    await runSystemActivity(async () => suspendApp(5 * MINUTE_MS));
    expect(screen.getByText("Settings")).toBeOnTheScreen();
  });

  it("locks when the camera was left open for 15 minutes", async () => {
    await unlockAndOpenSettings();
    await runSystemActivity(async () => suspendApp(15 * MINUTE_MS));
    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });

  it("does not lock without a PIN", async () => {
    await openSettings();
    suspendApp(5 * MINUTE_MS);
    expect(screen.getByText("Settings")).toBeOnTheScreen();
  });

  it("closes an open sheet while locked", async () => {
    await unlockAndOpenSettings();
    await pressControl("Sign out");
    await screen.findByText("Yes, sign out");
    suspendApp(MINUTE_MS);
    expect(screen.queryByText("Yes, sign out", { includeHiddenElements: true })).toBeNull();
  });

  it("reopens the sheet after the unlock", async () => {
    await unlockAndOpenSettings();
    await pressControl("Sign out");
    suspendApp(MINUTE_MS);
    await enterPin("Enter your PIN", PIN);
    expect(await screen.findByText("Yes, sign out")).toBeOnTheScreen();
  });

  it("returns to the same screen with its typed input", async () => {
    await unlockAndOpenSettings();
    await pressControl(/My phone number/);
    await pressControl("E-mail", "radio");
    await typeText("E-mail address", "aicha@");
    suspendApp(MINUTE_MS);
    await enterPin("Enter your PIN", PIN);
    expect(await screen.findByDisplayValue("aicha@")).toBeOnTheScreen();
  });
});

describe("app switcher", () => {
  it("is protected while a PIN is set", async () => {
    const { adapters } = await unlockAndOpenSettings();
    expect(adapters.screenPrivacy.isProtected).toBe(true);
  });

  it("is no longer protected after sign-out", async () => {
    const { adapters } = await unlockAndOpenSettings();
    await pressControl("Sign out");
    await pressControl("Yes, sign out");
    await waitFor(() => expect(adapters.screenPrivacy.isProtected).toBe(false));
  });

  it("shows no content while the app is in the background", async () => {
    await unlockAndOpenSettings();
    setAppState("background");
    expect(screen.queryByText("Settings")).toBeNull();
  });
});

describe("incorrect and forgotten PINs", () => {
  it("keeps the attempt count across a restart", async () => {
    const { adapters } = await startLockedApp();
    await enterIncorrectPin(4);
    await restartApp(adapters);
    expect(await enterIncorrectPin(3)).toBeOnTheScreen();
  });

  it("resets the attempt count after the correct PIN", async () => {
    const { adapters } = await startLockedApp();
    await enterIncorrectPin(4);
    await enterPin("Enter your PIN", PIN);
    await screen.findByRole("tab", { name: "Profile" });
    await restartApp(adapters);
    expect(await enterIncorrectPin(4)).toBeOnTheScreen();
  });

  it("requires a new sign-in after the fifth incorrect PIN", async () => {
    const { adapters } = await startLockedApp();
    for (const attemptCount of [4, 3, 2, 1]) await enterIncorrectPin(attemptCount);
    await enterPin("Enter your PIN", INCORRECT_PIN);
    await screen.findByText(/Please sign in again/);
    await restartApp(adapters);
    expect(screen.queryByText(/Enter your PIN|Profile/)).toBeNull();
  });

  it("sends the work that was unsent when the PIN was forgotten", async () => {
    const { user } = await unlockAndOpenSettings();
    setOnline(false);
    await pressControl("Personalised recommendations", "switch");
    await screen.findByText("Pending");
    suspendApp(MINUTE_MS);
    await pressControl("I forgot my PIN");
    await pressControl("Sign in again");
    await screen.findByText(/Please sign in again/);
    setOnline(true);

    await signIn(user);

    await waitFor(() => expect(user.personalisationEnabled).toBe(false));
  });

  // iOS has no back button.
  if (Platform.OS === "android") {
    it("returns from the confirmation to the keypad with the back button", async () => {
      await startLockedApp();
      await pressControl("I forgot my PIN");
      fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
      expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
    });
  }

  it("asks for no PIN after the new sign-in", async () => {
    const { user } = await startLockedApp();
    await pressControl("I forgot my PIN");
    await pressControl("Sign in again");
    await signIn(user);
    expect(await screen.findByRole("tab", { name: "Profile" })).toBeOnTheScreen();
  });
});

describe("PIN offer", () => {
  const OFFER_TITLE = "Do others use this phone?";

  async function openRequestForm() {
    await pressControl("Support", "tab");
    await pressControl("New request");
  }

  it("is not shown again once declined", async () => {
    const adapters = await renderApp({ user: addUser() });
    await openRequestForm();
    await pressControl("No, thanks");
    await screen.findByText(/You can choose a PIN later/);
    await restartApp(adapters);
    await openRequestForm();
    await screen.findByRole("radio", { name: /Stability/ });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it("returns to the form once a PIN is chosen", async () => {
    await renderApp({ user: addUser() });
    await openRequestForm();
    await pressControl("Choose a PIN");
    await enterPin(/Four digits that people/, PIN);
    await enterPin("Enter it once more", PIN);
    await screen.findByRole("radio", { name: /Stability/ });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
