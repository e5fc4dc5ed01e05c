import { screen, waitFor } from "@testing-library/react-native";
import { accountState } from "../support/api/account";
import { overrideRoute, setOnline } from "../support/api/server";
import { getSession, pressControl } from "../support/renderApp";
import { openSettings } from "./openSettings";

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

  it("opens no share sheet when the response arrives after the user has left", async () => {
    let sendResponse;
    const responseSignal = new Promise((resolve) => (sendResponse = resolve));
    overrideRoute("GET /me/export", (runHandler) => responseSignal.then(runHandler));
    const { adapters } = await openExport();
    await pressControl("Create my file");
    await pressControl("Back");
    await waitFor(() =>
      expect(screen.queryByText("Create my file", { includeHiddenElements: true })).toBeNull(),
    );
    sendResponse();
    await waitFor(() => expect(getSession().queryClient.isMutating()).toBe(0));
    expect(adapters.sharing.sharedFiles).toEqual([]);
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
