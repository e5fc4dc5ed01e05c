import { screen, waitFor } from "@testing-library/react-native";
import { addUser } from "../support/api/auth";
import { EMPTY_PROFILE_FIELDS, getProfile, removeProfile } from "../support/api/profile";
import { clearOverrides, getRequests, refuseRoute, setOnline } from "../support/api/server";
import { getSession, pressControl, renderApp, typeText } from "../support/renderApp";
import { openProfileTab } from "./openProfileTab";

async function saveFullName(fullName) {
  await pressControl(/^Identity/);
  await typeText("Full name", fullName);
  await pressControl("Save");
}

describe("Profile tab", () => {
  it("names what is left to complete", async () => {
    await openProfileTab({ educationLevel: null, sectors: [] });
    expect(await screen.findByText("To add: education, kinds of work")).toBeOnTheScreen();
  });

  it("needs no sector from a user without experience", async () => {
    await openProfileTab({ experienceYears: 0, sectors: [] });
    expect(
      await screen.findByRole("button", { name: "Background, Secondary, Complete" }),
    ).toBeOnTheScreen();
  });

  it("continues the setup at the first incomplete step", async () => {
    await openProfileTab(EMPTY_PROFILE_FIELDS);
    await pressControl("Finish my profile");
    expect(await screen.findByLabelText("Step 2 of 3")).toBeOnTheScreen();
  });

  it("offers to create a missing profile", async () => {
    const user = addUser();
    removeProfile(user);
    await renderApp({ user });
    await pressControl("Back");
    await pressControl("Profile", "tab");
    await pressControl("Create my profile");
    expect(await screen.findByLabelText("Step 1 of 3")).toBeOnTheScreen();
  });

  it("loads the profile on retry after an error", async () => {
    refuseRoute("GET /me/profile", 500, "internal_error");
    await openProfileTab();
    await screen.findByText("This did not load");
    clearOverrides();
    await pressControl("Try again");
    expect(await screen.findByText("Aïcha Ngono")).toBeOnTheScreen();
  });
});

describe("editing one step", () => {
  it("shows the change on the Profile tab", async () => {
    await openProfileTab();
    await saveFullName("Aïcha Bello");
    expect(await screen.findByText("Aïcha Bello")).toBeOnTheScreen();
  });

  it("sends only the changed fields", async () => {
    await openProfileTab();
    await saveFullName("Aïcha Bello");
    await waitFor(() =>
      expect(getRequests("PATCH /me/profile")[0]?.body).toEqual({ fullName: "Aïcha Bello" }),
    );
  });

  it("asks before unsaved changes are discarded", async () => {
    await openProfileTab();
    await pressControl(/^Skills and preferences/);
    await pressControl("Training", "checkbox");
    await pressControl("Back");
    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });

  it("offers no save to a read-only account", async () => {
    await openProfileTab({}, { deletionRequestedAt: "2027-01-05T09:00:00.000Z" });
    await pressControl(/^Identity/);
    await screen.findByText("About you");
    expect(screen.queryByRole("button", { name: "Save" })).not.toBeOnTheScreen();
  });

  it("shows Pending until an offline change is sent", async () => {
    const user = await openProfileTab();
    setOnline(false);
    await saveFullName("Aïcha Bello");
    await screen.findByText("Pending");
    setOnline(true);
    await waitFor(() => expect(screen.queryByText("Pending")).not.toBeOnTheScreen());
    expect(getProfile(user).fullName).toBe("Aïcha Bello");
  });

  it("replaces a refused change with its correction", async () => {
    await openProfileTab();
    refuseRoute("PATCH /me/profile", 422, "validation_failed", 1);
    await saveFullName("Aïcha Bello");
    await pressControl("Check and correct");
    await pressControl("Save");
    await screen.findByText("Aïcha Bello");
    expect(screen.queryByText("A profile change was not saved")).not.toBeOnTheScreen();
  });

  it("discards a refused change after a confirmation", async () => {
    await openProfileTab();
    refuseRoute("PATCH /me/profile", 422, "validation_failed");
    await saveFullName("Aïcha Bello");
    await pressControl("Discard");
    await pressControl("Yes, discard");
    await waitFor(() =>
      expect(screen.queryByText("A profile change was not saved")).not.toBeOnTheScreen(),
    );
  });

  it("resends a failed change on retry", async () => {
    const user = await openProfileTab();
    refuseRoute("PATCH /me/profile", 500, "internal_error");
    await saveFullName("Aïcha Bello");
    await waitFor(() => {
      getSession().queue.resumeSending();
      expect(screen.getByText("Not sent")).toBeOnTheScreen();
    });
    clearOverrides();
    await pressControl("Try again");
    await waitFor(() => expect(getProfile(user).fullName).toBe("Aïcha Bello"));
  });
});
