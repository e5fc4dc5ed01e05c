import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { OpportunityCard } from "../../src/components/opportunities/OpportunityCard";
import { SessionContext } from "../../src/hooks/useSession";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { refuseRoute, setOnline } from "../support/api/server";
import { addFavourite, trackerState } from "../support/api/tracker";
import { getSession, pressControl, renderApp } from "../support/renderApp";
import {
  openFavourites,
  pressCard,
  waitUntilPersisted,
  waitUntilQueueIsEmpty,
} from "./trackerSupport";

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
  await waitUntilQueueIsEmpty();
  expect(trackerState.favourites).toEqual([]);
});

it("restores a removed favourite with its original date on undo", async () => {
  const favourite = await renderFavourite();
  await pressControl("Remove from favourites");
  await pressControl("Undo");
  await waitUntilQueueIsEmpty();
  expect(trackerState.favourites).toEqual([favourite]);
});

it("reverts the toggle when the server refuses it", async () => {
  await renderHome();
  refuseRoute("PUT /me/favourites/:opportunityId", 404, "not_found");
  await pressControl("Add to favourites");
  await screen.findByText("This is no longer available.");
  expect(screen.getByRole("button", { name: "Add to favourites" })).toBeOnTheScreen();
});

it("re-renders only the toggled card", async () => {
  const opportunities = [await renderHome(), addOpportunity(), addOpportunity()];
  const session = getSession();
  const renderedIds = new Set();
  screen.unmount();
  render(
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <NavigationContainer>
          {opportunities.map((opportunity) => (
            <Profiler
              key={opportunity.id}
              id={opportunity.id}
              onRender={(id) => renderedIds.add(id)}
            >
              <OpportunityCard opportunity={opportunity} />
            </Profiler>
          ))}
        </NavigationContainer>
      </QueryClientProvider>
    </SessionContext>,
  );
  const [firstButton] = await screen.findAllByRole("button", { name: "Add to favourites" });
  renderedIds.clear();
  fireEvent.press(firstButton);
  await waitUntilQueueIsEmpty();
  await waitUntilPersisted();
  expect([...renderedIds]).toEqual([opportunities[0].id]);
});
