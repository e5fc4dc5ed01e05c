import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { accountState } from "../support/api/account";
import { addUser, VALID_CODE } from "../support/api/auth";
import { getRequests, refuseRoute, setOnline } from "../support/api/server";
import { getSession, pressControl, restartApp, typeText } from "../support/renderApp";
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
    expect(
      await screen.findByRole("button", { name: "My phone number, +237 6 50 63 59 99" }),
    ).toBeOnTheScreen();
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

describe("access log", () => {
  function addEntry(overrides) {
    accountState.accessLog.push({
      id: accountState.accessLog.length,
      staff: { id: "advisor-id", name: "Paul Etoundi", role: "advisor" },
      resource: "profile",
      theme: null,
      readCount: 1,
      lastReadAt: new Date("2027-01-05T16:40").toISOString(),
      ...overrides,
    });
  }

  async function openAccessLog() {
    await openSettings();
    await pressControl("Who has seen my file");
  }

  it("says when nobody has opened the file", async () => {
    await openAccessLog();
    expect(await screen.findByText("Nobody has opened your file")).toBeOnTheScreen();
  });

  it("shows what was opened, how often and when", async () => {
    addEntry({ resource: "request", theme: "stability", readCount: 12 });
    await openAccessLog();
    expect(await screen.findByText("Your “Stability” request")).toBeOnTheScreen();
    expect(screen.getByText("12 times, last at 16:40")).toBeOnTheScreen();
  });

  it("shows one card for each staff member and day", async () => {
    addEntry({ resource: "profile" });
    addEntry({ resource: "photo" });
    addEntry({ lastReadAt: "2027-01-02T10:00:00.000Z" });
    await openAccessLog();
    await waitFor(() => expect(screen.getAllByText("Paul Etoundi")).toHaveLength(2));
  });
});

describe("export", () => {
  async function openExport() {
    const settings = await openSettings();
    await pressControl("Export my data");
    return settings;
  }

  it("passes indented JSON to the share sheet", async () => {
    const { user, adapters } = await openExport();
    await pressControl("Create my file");
    await waitFor(() =>
      expect(adapters.sharing.sharedFiles).toEqual([
        {
          fileName: expect.stringMatching(/^sanaga-\d{4}-\d\d-\d\d\.json$/),
          json: expect.stringContaining(`\n    "identifier": "${user.identifier}"`),
        },
      ]),
    );
  });

  it("asks for a connection when offline", async () => {
    await openExport();
    setOnline(false);
    await pressControl("Create my file");
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  it("reports a file that cannot be written", async () => {
    const { adapters } = await openExport();
    jest.spyOn(adapters.sharing, "shareJsonFile").mockRejectedValue(new Error("ENOSPC"));
    await pressControl("Create my file");
    expect(await screen.findByText(/The file could not be created/)).toBeOnTheScreen();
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
