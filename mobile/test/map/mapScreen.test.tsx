import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createSquareBounds } from "../../src/domain/geometry";
import { computeRegionBounds } from "../../src/domain/regionBounds";
import { createFakeAdapters } from "../support/adapters";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { refuseRoute, setOnline } from "../support/api/server";
import { pressControl, renderApp } from "../support/renderApp";
import { addTwoOpportunities, getMarkerLabels, openMapTab, YAOUNDE } from "./mapSupport";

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

  it("unmounts the map view while another tab is focused", async () => {
    await openMapTab();
    await screen.findByTestId("map");
    await pressControl("Home", "tab");
    expect(screen.queryByTestId("map", { includeHiddenElements: true })).toBeNull();
  });

  it("reopens on the bounds that the user panned to", async () => {
    const pannedBounds = createSquareBounds(YAOUNDE, 1);
    await openMapTab();
    fireEvent(await screen.findByTestId("map"), "visibleBoundsChange", pannedBounds);
    await pressControl("Home", "tab");
    await pressControl("Map", "tab");
    expect(await screen.findByTestId("map")).toHaveProp("targetBounds", pannedBounds);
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
