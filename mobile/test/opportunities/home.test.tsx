import { act, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { errors } from "../../src/i18n/en/errors";
import { addUser } from "../support/api/auth";
import { addOpportunity, buildMatch } from "../support/api/opportunities";
import { EMPTY_PROFILE_FIELDS, removeProfile, setProfile } from "../support/api/profile";
import { clearOverrides, getRequests, refuseRoute, setOnline } from "../support/api/server";
import { waitForEmptyQueue } from "../support/conditions";
import { pressControl, renderApp, typeText } from "../support/renderApp";

const PROMPT = "Complete your profile to get recommendations";

function findCard(title) {
  return screen.findByRole("button", { name: new RegExp(`^${title},`) });
}

function getCardTitles() {
  return screen
    .queryAllByRole("button", { name: /, Ateliers du Wouri,/ })
    .map((card) => card.props.accessibilityLabel.split(",")[0]);
}

async function expectCardTitles(expectedTitles) {
  await waitFor(() => expect(getCardTitles()).toEqual(expectedTitles));
}

function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

async function openSearch() {
  await renderApp({ user: addUser() });
  await pressControl("Search opportunities");
}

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

  it("returns to all types from a type without results", async () => {
    addOpportunity({ titleEn: "Cook" });
    await renderApp({ user: addUser() });
    await pressControl("Internships", "radio");

    await pressControl("See all types");

    await expectCardTitles(["Cook"]);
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

describe("search", () => {
  beforeEach(() => {
    addOpportunity({ titleEn: "Cook", region: "centre", town: "Yaoundé" });
    addOpportunity({ titleEn: "Mason" });
  });

  it("lists the results of the typed text", async () => {
    await openSearch();

    await typeText("Search opportunities", " Mason ");

    await expectCardTitles(["Mason"]);
  });

  it("sends the type and region filters", async () => {
    await openSearch();

    await pressControl("Jobs", "radio");
    await pressControl("Region, All regions");
    await pressControl("Centre", "radio");

    await expectCardTitles(["Cook"]);
    expect(getRequests("GET /opportunities").at(-1).query).toMatchObject({
      type: "job",
      region: "centre",
    });
  });

  it("clears a search that found nothing", async () => {
    await openSearch();
    await typeText("Search opportunities", "Astronaut");

    await pressControl("Show everything");

    await expectCardTitles(["Cook", "Mason"]);
  });

  it("searches the cached cards offline, ignoring accents", async () => {
    await renderApp({ user: addUser() });
    await findCard("Cook");
    setOnline(false);
    await pressControl("Search opportunities");

    await typeText("Search opportunities", "yaounde");

    await expectCardTitles(["Cook"]);
  });
});
