import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { errors } from "../../src/i18n/en/errors";
import { addUser } from "../support/api/auth";
import { addOpportunity, buildMatch } from "../support/api/opportunities";
import { EMPTY_PROFILE_FIELDS, removeProfile, setProfile } from "../support/api/profile";
import { clearOverrides, refuseRoute, setOnline } from "../support/api/server";
import { waitForEmptyQueue } from "../support/conditions";
import { pressControl, renderApp } from "../support/renderApp";
import { expectCardTitles, findCard } from "./cardQueries";

const PROMPT = "Complete your profile to get recommendations";

function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

/** The clock keeps running from `timestamp`, because the app's timers are real. */
function setCurrentTime(timestamp) {
  const offsetMs = Date.parse(timestamp) - new Date().getTime();
  jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + offsetMs);
}

afterEach(() => {
  if (jest.isMockFunction(Date.now)) Date.now.mockRestore();
});

describe("Home", () => {
  it("greets the user by their first name", async () => {
    await renderApp({ user: addUser() });

    expect(await screen.findByText("Hello, Aïcha")).toBeOnTheScreen();
  });

  it("shows the score and the main reasons on a card", async () => {
    addOpportunity({ match: buildMatch() });

    await renderApp({ user: addUser() });

    const card = await screen.findByRole("button", { name: /Match score: 85 out of 100/ });
    expect(card).toHaveTextContent(/2 of 2 skills.*Your region/);
  });

  it("includes the main reasons in a card's accessibility label", async () => {
    addOpportunity({ match: buildMatch() });

    await renderApp({ user: addUser() });

    expect(
      await screen.findByRole("button", { name: /100, 2 of 2 skills, Your region$/ }),
    ).toBeOnTheScreen();
  });

  it("updates the days left when the app resumes on a later day", async () => {
    setCurrentTime("2027-03-10T12:00:00+01:00");
    addOpportunity({ deadline: "2027-03-13" });
    await renderApp({ user: addUser() });
    await screen.findByText("3 days left");
    act(() => focusManager.setFocused(false));
    setCurrentTime("2027-03-12T12:00:00+01:00");

    act(() => focusManager.setFocused(true));

    expect(await screen.findByText("1 day left")).toBeOnTheScreen();
  });

  it("shows the prompt and no score for an empty profile", async () => {
    const user = addUser();
    setProfile(user, EMPTY_PROFILE_FIELDS);
    addOpportunity({ titleEn: "Cook" });

    await renderApp({ user });

    await findCard("Cook");
    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Match score/)).toBeNull();
  });

  it("announces all three steps to an account without a profile", async () => {
    const user = addUser();
    removeProfile(user);
    await renderApp({ user });

    await pressControl("Back");

    await screen.findByText(PROMPT);
    expect(screen.getByText("Three short steps, about two minutes.")).toBeOnTheScreen();
  });

  it("replaces the prompt when the network drops between the profile's save and the new list", async () => {
    const user = addUser();
    setProfile(user, EMPTY_PROFILE_FIELDS);
    await renderApp({ user });
    await screen.findByText("Newest opportunities");
    refuseRoute("GET /me/recommendations", 503, "service_unavailable");
    await pressControl("Complete my profile");
    await pressControl("Transport", "checkbox");
    await pressControl("Save and finish later");
    await screen.findByRole("tab", { name: "Home" });
    await waitForEmptyQueue();

    setOnline(false);

    expect(await screen.findByText(/^Your matches will update/)).toBeOnTheScreen();
  });

  it("says that personalisation is off instead of prompting for a profile", async () => {
    addOpportunity({ titleEn: "Cook" });

    await renderApp({ user: addUser({ personalisationEnabled: false }) });

    await findCard("Cook");
    expect(screen.getByText("Personalised recommendations are off.")).toBeOnTheScreen();
    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  it("asks the server for the top 20 of the selected type", async () => {
    for (let index = 0; index < 20; index += 1) addOpportunity();
    addOpportunity({ titleEn: "Sewing", type: "training" });
    await renderApp({ user: addUser() });

    await pressControl("Training", "radio");

    await expectCardTitles(["Sewing"]);
  });

  it("filters the cached list by type offline", async () => {
    addOpportunity({ titleEn: "Cook" });
    addOpportunity({ titleEn: "Sewing", type: "training" });
    await renderApp({ user: addUser() });
    await findCard("Cook");
    setOnline(false);

    await pressControl("Training", "radio");

    await expectCardTitles(["Sewing"]);
  });

  it("announces no update for a type that is filtered from a current list offline", async () => {
    addOpportunity({ titleEn: "Cook", match: buildMatch() });
    addOpportunity({ titleEn: "Sewing", type: "training", match: buildMatch() });
    await renderApp({ user: addUser() });
    await findCard("Cook");
    await screen.findByText("Hello, Aïcha");
    setOnline(false);

    await pressControl("Training", "radio");

    await expectCardTitles(["Sewing"]);
    expect(screen.queryByText(/^Your matches will update/)).toBeNull();
  });

  it("returns to all types from a type without results", async () => {
    addOpportunity({ titleEn: "Cook" });
    await renderApp({ user: addUser() });
    await pressControl("Internships", "radio");

    await pressControl("See all types");

    await expectCardTitles(["Cook"]);
  });

  it("browses all types from a filtered list that is already complete", async () => {
    addOpportunity({ titleEn: "Cook" });
    addOpportunity({ titleEn: "Sewing", type: "training" });
    await renderApp({ user: addUser() });
    await pressControl("Training", "radio");
    await expectCardTitles(["Sewing"]);

    await pressControl("See all opportunities");

    await expectCardTitles(["Cook", "Sewing"]);
  });

  it("hides a listed opportunity whose deadline has passed", async () => {
    addOpportunity({ titleEn: "Mason", deadline: "2020-01-01" });
    addOpportunity({ titleEn: "Cook" });

    await renderApp({ user: addUser() });

    await expectCardTitles(["Cook"]);
  });

  it("shows a new opportunity after a pull to refresh", async () => {
    await renderApp({ user: addUser() });
    await screen.findByText("No opportunities yet");
    addOpportunity({ titleEn: "Cook" });

    pullToRefresh();

    await expectCardTitles(["Cook"]);
  });

  it("reports a pull to refresh that fails", async () => {
    addOpportunity({ titleEn: "Cook" });
    await renderApp({ user: addUser() });
    await findCard("Cook");
    refuseRoute("GET /me/recommendations", 500, "internal_error");

    pullToRefresh();

    expect(await screen.findByText(errors.internal_error)).toBeOnTheScreen();
  });

  it("loads on retry after a server error", async () => {
    addOpportunity({ titleEn: "Cook" });
    refuseRoute("GET /me/recommendations", 500, "internal_error");
    await renderApp({ user: addUser() });
    await screen.findByText("This did not load");
    clearOverrides();

    await pressControl("Try again");

    await expectCardTitles(["Cook"]);
  });

  it("opens the favourites from the header", async () => {
    await renderApp({ user: addUser() });

    await pressControl("My favourites");

    expect(await screen.findByText("No favourites yet")).toBeOnTheScreen();
  });
});
