import { fireEvent, screen } from "@testing-library/react-native";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { refuseRoute, setOnline } from "../support/api/server";
import { addApplication, addFavourite, trackerState } from "../support/api/tracker";
import { waitForEmptyQueue } from "../support/conditions";
import { pressControl, renderApp } from "../support/renderApp";
import { openFavourites, pressCard, waitUntilPersisted } from "./trackerSupport";

const mockRenderedCardIds = new Set();

// Wraps the real card in a Profiler, which reports a render anywhere inside it.
jest.mock("../../src/components/opportunities/OpportunityCard", () => {
  const { memo, Profiler } = require("react");
  const { OpportunityCard } = jest.requireActual(
    "../../src/components/opportunities/OpportunityCard",
  );
  function ProfiledCard(props) {
    return (
      <Profiler id={props.opportunity.id} onRender={(id) => mockRenderedCardIds.add(id)}>
        <OpportunityCard {...props} />
      </Profiler>
    );
  }
  return { OpportunityCard: memo(ProfiledCard) };
});

async function renderHome() {
  const opportunity = addOpportunity({ titleEn: "Welder" });
  await renderApp({ user: addUser() });
  await screen.findByText("Welder");
  await waitUntilPersisted();
  return opportunity;
}

async function renderFavourite(opportunityFields = {}) {
  const user = addUser();
  const favourite = addFavourite(
    user,
    addOpportunity(opportunityFields),
    "2027-01-02T08:00:00.000Z",
  );
  await renderApp({ user });
  await openFavourites();
  return favourite;
}

it("says so when there is no favourite", async () => {
  await renderHome();
  await openFavourites();
  expect(await screen.findByText("No favourites yet")).toBeOnTheScreen();
});

it("shows on the detail a favourite that was added on a card", async () => {
  await renderHome();
  await pressControl("Add to favourites");
  await pressCard("Welder");
  await screen.findByText("Mark as applied");
  expect(screen.getByRole("button", { name: "Remove from favourites" })).toBeOnTheScreen();
});

it("lists a favourite that was added offline as pending", async () => {
  await renderHome();
  setOnline(false);
  await pressControl("Add to favourites");
  await openFavourites();
  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});

it("marks a closed favourite", async () => {
  await renderFavourite({ status: "closed" });
  expect(await screen.findByText("Closed")).toBeOnTheScreen();
});

it("removes a favourite from the list and the server", async () => {
  await renderFavourite();
  await pressControl("Remove from favourites");
  await screen.findByText("No favourites yet");
  await waitForEmptyQueue();
  expect(trackerState.favourites).toEqual([]);
});

it("restores a removed favourite with its original date on undo", async () => {
  const favourite = await renderFavourite();
  await pressControl("Remove from favourites");
  await pressControl("Undo");
  await waitForEmptyQueue();
  expect(trackerState.favourites).toEqual([favourite]);
});

it("reverts the toggle when the server refuses it", async () => {
  await renderHome();
  refuseRoute("PUT /me/favourites/:opportunityId", 404, "not_found");
  await pressControl("Add to favourites");
  await screen.findByText("Not sent. This is no longer available.");
  expect(screen.getByRole("button", { name: "Add to favourites" })).toBeOnTheScreen();
});

it("re-renders only the toggled card on Home, with 500 applications", async () => {
  const user = addUser();
  const applications = Array.from({ length: 500 }, () => addApplication(user, addOpportunity()));
  await renderApp({ user });
  await screen.findAllByText("Applied");
  await waitUntilPersisted();
  const [firstButton] = await screen.findAllByRole("button", { name: "Add to favourites" });
  expect(mockRenderedCardIds.size).toBeGreaterThan(1);
  mockRenderedCardIds.clear();

  fireEvent.press(firstButton);
  await waitForEmptyQueue();
  await waitUntilPersisted();

  expect([...mockRenderedCardIds]).toEqual([applications[0].opportunity.id]);
});
