import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { computeRegionBounds } from "../../src/domain/regionBounds";
import { createFakeAdapters } from "../support/adapters";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { getRequests, refuseRoute, setOnline } from "../support/api/server";
import { pressControl, renderApp } from "../support/renderApp";

const YAOUNDE = { region: "centre", town: "Yaoundé", lat: 3.848, lng: 11.502 };
const MAROUA = { region: "far_north", town: "Maroua", lat: 10.591, lng: 14.316 };
const NEAR_MAROUA = { status: "found", position: { lat: 10.5, lng: 14.316 } };

function addTwoOpportunities() {
  return [
    addOpportunity({ ...YAOUNDE, type: "training", titleEn: "Pastry course" }),
    addOpportunity({ ...MAROUA, type: "job", titleEn: "Mason" }),
  ];
}

async function openMapTab(adapters = createFakeAdapters()) {
  await renderApp({ user: addUser(), adapters });
  await pressControl("Map", "tab");
  return adapters;
}

async function sortByDistance(adapters, positionResult) {
  adapters.location.requestPosition.mockResolvedValue(positionResult);
  await pressControl("Near me", "switch");
}

function getMarkerLabels() {
  return screen
    .queryAllByRole("button", { name: /^(Pin:|Group of)/ })
    .map((marker) => marker.props.accessibilityLabel);
}

describe("map", () => {
  it("opens the detail from the card of a pin", async () => {
    addTwoOpportunities();
    await openMapTab();
    await pressControl("Pin: Training, Centre");
    await pressControl(/^Pastry course/);
    expect(await screen.findByText("Make gates, then deliver them.")).toBeOnTheScreen();
  });

  it("closes the card on a tap on the map", async () => {
    addTwoOpportunities();
    await openMapTab();
    await pressControl("Pin: Training, Centre");
    await screen.findByText("Pastry course");
    fireEvent.press(screen.getByTestId("map"));
    expect(screen.queryByText("Pastry course")).toBeNull();
  });

  it("closes the card with its close button", async () => {
    addTwoOpportunities();
    await openMapTab();
    await pressControl("Pin: Training, Centre");
    await screen.findByText("Pastry course");
    await pressControl("Close");
    expect(screen.queryByText("Pastry course")).toBeNull();
  });

  it("zooms in with the zoom button", async () => {
    await openMapTab();
    await pressControl("Zoom in");
    expect(screen.getByTestId("map").props.targetBounds.lngSpan).toBe(
      computeRegionBounds().lngSpan / 2,
    );
  });

  it("says that a pin's opportunity has closed meanwhile", async () => {
    const [training] = addTwoOpportunities();
    await openMapTab();
    await screen.findByLabelText("Pin: Training, Centre");
    training.status = "closed";
    await pressControl("Pin: Training, Centre");
    expect(await screen.findByText("This opportunity is no longer on the map.")).toBeOnTheScreen();
  });

  it("shows only the pins of the chosen type", async () => {
    addTwoOpportunities();
    await openMapTab();
    await pressControl("Jobs", "radio");
    await waitFor(() => expect(getMarkerLabels()).toEqual(["Pin: Job, Far North"]));
  });

  it("moves to the chosen region", async () => {
    await openMapTab();
    await pressControl(/^Region, All regions/);
    await pressControl("Centre", "radio");
    expect(screen.getByTestId("map")).toHaveProp("targetBounds", computeRegionBounds("centre"));
  });

  it("splits a cluster when it is pressed", async () => {
    addOpportunity(YAOUNDE);
    addOpportunity({ ...YAOUNDE, type: "training", lat: 3.893 });
    await openMapTab();
    await pressControl("Group of 2 opportunities");
    await waitFor(() =>
      expect(getMarkerLabels()).toEqual(["Pin: Job, Centre", "Pin: Training, Centre"]),
    );
  });

  it("lists the opportunities that share coordinates", async () => {
    for (const titleEn of ["Baker 1", "Baker 2", "Baker 3"])
      addOpportunity({ ...YAOUNDE, titleEn });
    await openMapTab();
    await pressControl("Group of 3 opportunities");
    await waitFor(() => expect(screen.getAllByText(/^Baker/)).toHaveLength(3));
  });

  it("clears a filter that matches nothing", async () => {
    addTwoOpportunities();
    await openMapTab();
    await pressControl("Internships", "radio");
    await pressControl(/Show all opportunities/);
    await waitFor(() => expect(getMarkerLabels()).toHaveLength(2));
  });

  it("retries after the markers failed to load", async () => {
    addTwoOpportunities();
    refuseRoute("GET /opportunities/markers", 429, "rate_limited", 1);
    await openMapTab();
    await pressControl(/Try again$/);
    await waitFor(() => expect(getMarkerLabels()).toHaveLength(2));
  });

  it("shows a newly published opportunity on returning to the tab", async () => {
    await openMapTab();
    await screen.findByText(/New opportunities will appear here/);
    await pressControl("Home", "tab");
    addOpportunity(YAOUNDE);
    await pressControl("Map", "tab");
    expect(await screen.findByLabelText("Pin: Job, Centre")).toBeOnTheScreen();
  });
});

describe("list", () => {
  it("replaces the map when the tiles do not load", async () => {
    addTwoOpportunities();
    await openMapTab();
    fireEvent(await screen.findByTestId("map"), "loadError");
    await screen.findByText("The map did not load.");
    expect(await screen.findByText("Mason")).toBeOnTheScreen();
  });

  it("returns to the map when the user retries the tiles", async () => {
    await openMapTab();
    fireEvent(await screen.findByTestId("map"), "loadError");
    await pressControl("The map did not load. Try again");
    expect(screen.getByTestId("map")).toBeOnTheScreen();
  });

  it("replaces the map in a build without a map key", async () => {
    addTwoOpportunities();
    const adapters = createFakeAdapters();
    adapters.map.isSupported.mockReturnValue(false);
    await openMapTab(adapters);
    await screen.findByText("Mason");
    expect(screen.queryByTestId("map")).toBeNull();
  });

  it("shows cached opportunities offline, although the map was never opened online", async () => {
    addTwoOpportunities();
    await renderApp({ user: addUser() });
    await screen.findByText("Mason");
    setOnline(false);
    await pressControl("Map", "tab");
    await screen.findByText("Map unavailable offline");
    expect(await screen.findByText("Mason")).toBeOnTheScreen();
  });
});

describe("near me", () => {
  it("does not ask for the position when the map opens", async () => {
    addTwoOpportunities();
    const adapters = await openMapTab();
    await screen.findByText("Near me");
    expect(adapters.location.requestPosition).not.toHaveBeenCalled();
  });

  it("lists the nearest opportunity first, with distances", async () => {
    addTwoOpportunities();
    await sortByDistance(await openMapTab(), NEAR_MAROUA);
    await waitFor(() =>
      expect(screen.getAllByText(/km away/).map((text) => text.props.children)).toEqual([
        "10 km away",
        "802 km away",
      ]),
    );
  });

  it("requests the cards without ids or coordinates", async () => {
    addTwoOpportunities();
    await sortByDistance(await openMapTab(), NEAR_MAROUA);
    await screen.findByText("10 km away");
    expect(getRequests("GET /opportunities").map(({ query }) => query)).toEqual([{ limit: "100" }]);
  });

  it("finds the nearest opportunity beyond the first page", async () => {
    for (let index = 0; index < 100; index += 1) addOpportunity(YAOUNDE);
    addOpportunity(MAROUA);
    await sortByDistance(await openMapTab(), NEAR_MAROUA);
    expect(await screen.findByText("10 km away")).toBeOnTheScreen();
  });

  it("sorts cached opportunities offline", async () => {
    addTwoOpportunities();
    const adapters = await openMapTab();
    await screen.findByText("2 open");
    setOnline(false);
    await sortByDistance(adapters, NEAR_MAROUA);
    expect(await screen.findByText("10 km away")).toBeOnTheScreen();
  });

  it.each([
    ["is refused", { status: "denied" }, /allow Sanaga to use your position/],
    ["is switched off", { status: "disabled" }, /Location is switched off/],
    ["times out", { status: "unavailable" }, /could not find your position/],
    ["is abroad", { status: "found", position: { lat: 48.86, lng: 2.35 } }, /outside Cameroon/],
  ])(
    "keeps the map and says why when the position %s",
    async (_description, positionResult, expectedMessage) => {
      addTwoOpportunities();
      await sortByDistance(await openMapTab(), positionResult);
      await screen.findByText(expectedMessage);
      expect(getMarkerLabels()).toHaveLength(2);
    },
  );

  it("opens the system settings after a refusal", async () => {
    addTwoOpportunities();
    const adapters = await openMapTab();
    await sortByDistance(adapters, { status: "denied" });
    await pressControl(/Open Settings/);
    expect(adapters.location.openSettings).toHaveBeenCalled();
  });
});
