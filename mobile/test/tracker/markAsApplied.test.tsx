import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { refuseRoute } from "../support/api/server";
import { addFavourite, trackerState } from "../support/api/tracker";
import { waitForEmptyQueue } from "../support/conditions";
import { pressControl, renderApp } from "../support/renderApp";
import {
  backgroundAndResumeApp,
  markAsApplied,
  openFavourites,
  openTracker,
  pressCard,
  waitUntilPersisted,
} from "./trackerSupport";

describe("marking as applied", () => {
  async function renderHome() {
    const opportunity = addOpportunity({ titleEn: "Welder", contactEmail: "jobs@wouri.example" });
    await renderApp({ user: addUser() });
    return opportunity;
  }

  async function contactOrganiserAndReturn() {
    Linking.openURL.mockResolvedValue(true);
    await pressControl(/jobs@wouri\.example/);
    await waitUntilPersisted();
    backgroundAndResumeApp();
  }

  it("creates one application", async () => {
    const opportunity = await renderHome();
    await markAsApplied("Welder");
    await waitForEmptyQueue();
    expect(trackerState.applications).toMatchObject([{ opportunity, status: "applied" }]);
  });

  it("shows the status on the opportunity's card", async () => {
    await renderHome();
    await markAsApplied("Welder");
    await pressControl("Back");
    await screen.findByRole("tab", { name: "Home" });
    expect(screen.getByText("Applied")).toBeOnTheScreen();
  });

  it("is reverted by undo", async () => {
    await renderHome();
    await markAsApplied("Welder");
    await pressControl("Undo");
    await waitForEmptyQueue();
    expect(trackerState.applications).toEqual([]);
  });

  it("cannot be undone from the toast once the application is opened", async () => {
    await renderHome();
    await markAsApplied("Welder");
    await screen.findByText("Undo");
    await pressControl("Back");
    await openTracker();
    await pressCard("Welder");
    await screen.findByText("History");
    expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
  });

  it("is available again after undo", async () => {
    await renderHome();
    await markAsApplied("Welder");
    await pressControl("Undo");
    expect(await screen.findByText("Mark as applied")).toBeOnTheScreen();
  });

  it("returns to the opportunity when a refused application is discarded", async () => {
    refuseRoute("POST /me/applications", 409, "opportunity_closed");
    await renderHome();
    await markAsApplied("Welder");
    await pressControl("See my application, Draft");
    await pressControl("Discard");
    await pressControl("Yes, discard");
    expect(await screen.findByText("Mark as applied")).toBeOnTheScreen();
  });

  it("is disabled, with the reason, on a closed opportunity", async () => {
    const user = addUser();
    addFavourite(user, addOpportunity({ titleEn: "Welder", status: "closed" }));
    await renderApp({ user });
    await openFavourites();
    await pressCard("Welder");
    expect(await screen.findByRole("button", { name: "Mark as applied" })).toBeDisabled();
    expect(screen.getByText("Applications have closed.")).toBeOnTheScreen();
  });

  it("is offered when the user returns from contacting the organiser", async () => {
    await renderHome();
    await pressCard("Welder");
    await contactOrganiserAndReturn();
    await pressControl("Yes, I applied");
    await waitFor(() => expect(trackerState.applications).toHaveLength(1));
  });

  it("is offered only once", async () => {
    await renderHome();
    await pressCard("Welder");
    await contactOrganiserAndReturn();
    await pressControl("Not yet");
    await contactOrganiserAndReturn();
    expect(screen.queryByText("Did you apply?")).not.toBeOnTheScreen();
  });

  it("is not offered on a return without a contact", async () => {
    await renderHome();
    await pressCard("Welder");
    await screen.findByText("Mark as applied");
    backgroundAndResumeApp();
    expect(screen.queryByText("Did you apply?")).not.toBeOnTheScreen();
  });
});
