import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { accountState } from "../support/api/account";
import { addUser } from "../support/api/auth";
import { dropResponses, getRequests, refuseRoute, setOnline } from "../support/api/server";
import { pressControl, renderApp } from "../support/renderApp";
import { openSettings } from "./openSettings";

// Jest reports a font scale of 2, which selects the short notice.
const READ_ONLY_NOTICE = /Account being deleted/;

describe("deletion request", () => {
  async function openConfirmation() {
    await openSettings();
    await pressControl("Delete my account");
    await pressControl("Ask for deletion");
  }

  async function openPendingRequest(deletionRequestedAt = "2027-01-05T09:00:00.000Z") {
    const { user } = await openSettings(addUser({ deletionRequestedAt }));
    await pressControl(/^Deletion requested/);
    return user;
  }

  it("is not sent when the confirmation is cancelled", async () => {
    await openConfirmation();
    await pressControl("Cancel");
    await waitFor(() => expect(screen.queryByText("Delete your account?")).toBeNull());
    expect(getRequests("POST /me/deletion")).toEqual([]);
  });

  it("makes the account read-only once confirmed", async () => {
    await openConfirmation();
    await pressControl("Yes, delete my account");
    await screen.findByText("We have your request");
    await pressControl("Back");
    expect(await screen.findByText(READ_ONLY_NOTICE)).toBeOnTheScreen();
  });

  it("asks for a connection when offline", async () => {
    await openConfirmation();
    setOnline(false);
    await pressControl("Yes, delete my account");
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  it("shows as received when only the response was lost", async () => {
    dropResponses("POST /me/deletion");
    await openConfirmation();
    await pressControl("Yes, delete my account");
    expect(await screen.findByText("We have your request")).toBeOnTheScreen();
  });

  it("gives a deadline 30 days after the request's date in Douala", async () => {
    await openPendingRequest("2027-01-01T23:30:00.000Z");
    expect(await screen.findByText(/erased by 1 February/)).toBeOnTheScreen();
  });

  it("opens from the read-only notice", async () => {
    await renderApp({ user: addUser({ deletionRequestedAt: "2027-01-05T09:00:00.000Z" }) });
    await pressControl(/View or cancel/);
    expect(await screen.findByRole("button", { name: "Keep my account" })).toBeOnTheScreen();
  });

  it("shows as withdrawn when only the response was lost", async () => {
    dropResponses("DELETE /me/deletion");
    await openPendingRequest();
    await pressControl("Keep my account");
    expect(await screen.findByText("Settings")).toBeOnTheScreen();
  });

  it("is withdrawn on the server", async () => {
    const user = await openPendingRequest();
    await pressControl("Keep my account");
    await screen.findByText(/Your request is withdrawn/);
    expect(user.deletionRequestedAt).toBeNull();
  });

  it("no longer makes the account read-only once withdrawn", async () => {
    await openPendingRequest();
    await pressControl("Keep my account");
    await screen.findByText("Settings");
    await waitFor(() => expect(screen.queryByText(READ_ONLY_NOTICE)).toBeNull());
  });
});

describe("Deletions tab", () => {
  function addDeletion(overrides = {}) {
    const deletion = {
      userId: randomUUID(),
      fullName: "Hervé Nkoulou",
      identifier: "+237670000091",
      openRequestCount: 0,
      requestedAt: "2027-01-01T09:00:00.000Z",
      deadline: "2027-01-31",
      remainingDayCount: 21,
      ...overrides,
    };
    accountState.pendingDeletions.push(deletion);
    return deletion;
  }

  async function openDeletions() {
    await renderApp({ user: addUser({ role: "coordinator", staffName: "Mireille Abena" }) });
    await pressControl(/^Deletions/, "tab");
  }

  async function confirmErasure() {
    await openDeletions();
    await pressControl("Erase this account");
    await pressControl("Yes, erase everything");
  }

  it("says when no account is waiting", async () => {
    await openDeletions();
    expect(await screen.findByText("No account to erase")).toBeOnTheScreen();
  });

  it("counts every pending request on the tab, beyond the first page", async () => {
    accountState.pageLength = 1;
    addDeletion();
    addDeletion();
    await renderApp({ user: addUser({ role: "coordinator" }) });
    expect(await screen.findByRole("tab", { name: "Deletions, 2 waiting" })).toBeOnTheScreen();
  });

  it.each([
    [21, "21 days left"],
    [0, "Last day"],
    [-1, "1 day overdue"],
  ])("shows %i remaining days as “%s”", async (remainingDayCount, expectedLabel) => {
    addDeletion({ remainingDayCount });
    await openDeletions();
    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it("erases the confirmed account and removes it from the list", async () => {
    const { userId } = addDeletion();
    await confirmErasure();
    expect(await screen.findByText("No account to erase")).toBeOnTheScreen();
    expect(getRequests(`POST /coordinator/deletions/${userId}/confirm`)).toHaveLength(1);
  });

  it("explains a request that was withdrawn meanwhile", async () => {
    addDeletion();
    refuseRoute("POST /coordinator/deletions/:userId/confirm", 404, "not_found");
    await confirmErasure();
    expect(await screen.findByText(/This request was withdrawn/)).toBeOnTheScreen();
  });

  it("keeps the confirmation open with the error when the server is unavailable", async () => {
    addDeletion();
    refuseRoute("POST /coordinator/deletions/:userId/confirm", 503, "service_unavailable");
    await confirmErasure();
    expect(await screen.findByText(/Sanaga is not available right now/)).toBeOnTheScreen();
    expect(screen.getByText("Erase this account for good?")).toBeOnTheScreen();
  });
});
