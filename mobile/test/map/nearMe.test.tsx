import { screen, waitFor } from "@testing-library/react-native";
import { addOpportunity } from "../support/api/opportunities";
import { getRequests, setOnline } from "../support/api/server";
import { pressControl } from "../support/renderApp";
import { addTwoOpportunities, getMarkerLabels, MAROUA, openMapTab, YAOUNDE } from "./mapSupport";

const NEAR_MAROUA = { status: "found", position: { lat: 10.5, lng: 14.316 } };
const IN_PARIS = { status: "found", position: { lat: 48.86, lng: 2.35 } };

async function sortByDistance(adapters, positionResult) {
  adapters.location.requestPosition.mockResolvedValue(positionResult);
  await pressControl("Near me", "switch");
}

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

  it("includes an opportunity that was published after the first sort", async () => {
    addOpportunity(YAOUNDE);
    await sortByDistance(await openMapTab(), NEAR_MAROUA);
    await screen.findByText("802 km away");
    await pressControl("Home", "tab");
    addOpportunity(MAROUA);

    await pressControl("Map", "tab");

    expect(await screen.findByText("10 km away")).toBeOnTheScreen();
  });

  it("dismisses the notice about being abroad when a region is chosen", async () => {
    addTwoOpportunities();
    await sortByDistance(await openMapTab(), IN_PARIS);
    await screen.findByText(/outside Cameroon/);

    await pressControl(/^Region, All regions/);
    await pressControl("Centre", "radio");

    expect(screen.queryByText(/outside Cameroon/)).toBeNull();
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
    ["is abroad", IN_PARIS, /outside Cameroon/],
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
