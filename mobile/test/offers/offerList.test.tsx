import { screen } from "@testing-library/react-native";
import { addOffer, offerState } from "../support/api/offers";
import { pressControl, typeText } from "../support/renderApp";
import { openOffers, saveDraft } from "./offersSupport";

it("shows the number of saves and applications", async () => {
  addOffer({ favouriteCount: 12, applicationCount: 1 });
  await openOffers();
  expect(
    await screen.findByRole("button", { name: /Open, 12 saves, 1 application$/ }),
  ).toBeOnTheScreen();
});

it("filters by status", async () => {
  addOffer();
  await openOffers();
  await pressControl("Drafts", "radio");
  expect(await screen.findByText("No offer matches")).toBeOnTheScreen();
});

it("lists a new offer that the previous search would hide", async () => {
  await openOffers();
  await typeText("Search offers", "Baker");
  await screen.findByText("No offer matches");
  await pressControl("New offer");
  await typeText("Title in English", "Pastry course");
  await saveDraft();
  expect(await screen.findByRole("button", { name: /^Pastry course,/ })).toBeOnTheScreen();
});

it("shows a colleague's new offer on returning to the tab", async () => {
  await openOffers();
  await screen.findByText("No offers yet");
  await pressControl("Account", "tab");
  addOffer();
  await pressControl("Offers", "tab");
  expect(await screen.findByText("Welder")).toBeOnTheScreen();
});

it("closes an offer only after confirmation", async () => {
  const offer = addOffer();
  await openOffers();
  await pressControl("Actions for Welder");
  await pressControl("Close the offer");
  expect(offer.status).toBe("open");
  await pressControl("Yes, close it");
  expect(await screen.findByRole("button", { name: /^Welder,.*Closed/ })).toBeOnTheScreen();
});

it("deletes a draft", async () => {
  addOffer({ status: "draft" });
  await openOffers();
  await pressControl("Actions for Welder");
  await pressControl("Delete the draft");
  await pressControl("Yes, delete it");
  expect(await screen.findByText("No offers yet")).toBeOnTheScreen();
});

it("duplicates an offer into a new draft", async () => {
  addOffer();
  await openOffers();
  await pressControl("Actions for Welder");
  await pressControl("Duplicate");
  await saveDraft();
  expect(offerState.offers).toMatchObject([
    { titleEn: "Welder", status: "draft" },
    { titleEn: "Welder", status: "open" },
  ]);
});
