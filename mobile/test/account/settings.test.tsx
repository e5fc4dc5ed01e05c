import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { addUser } from "../support/api/auth";
import { refuseRoute, setOnline } from "../support/api/server";
import { getSession, pressControl } from "../support/renderApp";
import { openSettings } from "./openSettings";

const PERSONALISATION = "Personalised recommendations";

describe("language", () => {
  async function selectFrench() {
    await pressControl("Language, English");
    await pressControl("Français", "radio");
  }

  it("changes the labels while offline", async () => {
    await openSettings();
    setOnline(false);
    await selectFrench();
    expect(await screen.findByText("Paramètres")).toBeOnTheScreen();
  });

  it.each([
    ["an active", null],
    ["a read-only", "2027-01-05T09:00:00.000Z"],
  ])("is saved on the server for %s account", async (_kind, deletionRequestedAt) => {
    const { user } = await openSettings(addUser({ deletionRequestedAt }));
    await selectFrench();
    await waitFor(() => expect(user.language).toBe("fr"));
  });
});

describe("personalised recommendations", () => {
  it("shows a change made offline as pending", async () => {
    await openSettings();
    setOnline(false);
    await pressControl(PERSONALISATION, "switch");
    expect(await screen.findByText("Pending")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: PERSONALISATION })).not.toBeChecked();
  });

  it("is saved on the server", async () => {
    const { user } = await openSettings();
    await pressControl(PERSONALISATION, "switch");
    await waitFor(() => expect(user.personalisationEnabled).toBe(false));
  });

  it("returns to the saved value when the server refuses", async () => {
    refuseRoute("PATCH /me", 409, "account_read_only");
    await openSettings();
    await pressControl(PERSONALISATION, "switch");
    await screen.findByText("1 change was not sent.");
    expect(screen.getByRole("switch", { name: PERSONALISATION })).toBeChecked();
  });

  it("is disabled while deletion is pending", async () => {
    await openSettings(addUser({ deletionRequestedAt: "2027-01-05T09:00:00.000Z" }));
    expect(screen.getByRole("switch", { name: PERSONALISATION })).toBeDisabled();
  });
});

describe("sign-out", () => {
  it("removes the account's data from the phone", async () => {
    const { user, adapters } = await openSettings();
    await pressControl("Sign out");
    await pressControl("Yes, sign out");
    await screen.findByText("Get started");
    await waitFor(async () =>
      expect((await AsyncStorage.getAllKeys()).join()).not.toContain(user.id),
    );
    expect([...adapters.secureStorage.items.keys()]).toEqual([]);
  });

  it("warns about a queued write", async () => {
    await openSettings();
    setOnline(false);
    await pressControl(PERSONALISATION, "switch");
    await pressControl("Sign out");
    expect(await screen.findByText("Some of your work is not sent")).toBeOnTheScreen();
  });

  it("warns about a draft", async () => {
    await openSettings();
    await getSession().draftStore.getState().saveDraft("example", "Bonjour");
    await pressControl("Sign out");
    expect(await screen.findByText("Some of your work is not sent")).toBeOnTheScreen();
  });
});

describe("staff account", () => {
  it("shows the name and themes without the beneficiary's settings", async () => {
    await openSettings(
      addUser({ role: "advisor", staffName: "Paul Etoundi", staffThemes: ["stability"] }),
    );
    expect(screen.getByText("Paul Etoundi")).toBeOnTheScreen();
    expect(screen.getByText("Stability")).toBeOnTheScreen();
    expect(screen.queryByText(/My data|Personalised/)).toBeNull();
  });
});

describe("about", () => {
  it("credits GeoNames with its licence", async () => {
    await openSettings();
    await pressControl("About Sanaga");
    expect(await screen.findByText(/GeoNames/)).toBeOnTheScreen();
    expect(screen.getByText(/CC BY 4.0/)).toBeOnTheScreen();
  });
});
