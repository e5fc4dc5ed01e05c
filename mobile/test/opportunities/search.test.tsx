import { screen } from "@testing-library/react-native";
import { common } from "../../src/i18n/en/common";
import { addUser } from "../support/api/auth";
import { addOpportunity, buildMatch } from "../support/api/opportunities";
import { getRequests, refuseRoute, setOnline } from "../support/api/server";
import { pressControl, renderApp, typeText } from "../support/renderApp";
import { expectCardTitles, findCard } from "./cardQueries";

async function openSearch() {
  await renderApp({ user: addUser() });
  await pressControl("Search opportunities");
}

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

  it("keeps the typed text when a search is widened to all types", async () => {
    await openSearch();
    await pressControl("Internships", "radio");
    await typeText("Search opportunities", "Mason");

    await pressControl("Search everywhere");

    await expectCardTitles(["Mason"]);
  });

  it("searches the cached cards offline, ignoring accents", async () => {
    await renderApp({ user: addUser() });
    await findCard("Cook");
    setOnline(false);
    await pressControl("Search opportunities");

    await typeText("Search opportunities", "yaounde");

    await expectCardTitles(["Cook"]);
  });

  it("says that the phone is offline when no card is cached", async () => {
    refuseRoute("GET /me/recommendations", 503, "service_unavailable");
    await renderApp({ user: addUser() });
    await screen.findByText("This did not load");
    setOnline(false);

    await pressControl("Search opportunities");

    expect(await screen.findByRole("heading", { name: common.offline.title })).toBeOnTheScreen();
  });

  it("drops a result that its detail showed to be closed", async () => {
    const opportunity = addOpportunity({ titleEn: "Tailor" });
    await openSearch();
    await findCard("Tailor");
    opportunity.status = "closed";
    refuseRoute("GET /opportunities/:id", 404, "not_found");
    await pressControl(/^Tailor,/);
    await screen.findByText("This opportunity has closed");

    await pressControl("Back");

    await expectCardTitles(["Cook", "Mason"]);
  });

  it("hides a cached score when personalisation is off", async () => {
    addOpportunity({ titleEn: "Tailor", match: buildMatch() });
    await renderApp({ user: addUser({ personalisationEnabled: false }) });
    await findCard("Tailor");
    setOnline(false);

    await pressControl("Search opportunities");

    await screen.findByText(/already on this phone/);
    expect(await findCard("Tailor")).not.toHaveAccessibleName(/Match score/);
  });
});
