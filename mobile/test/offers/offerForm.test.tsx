import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { selectDate } from "../support/adapters/DatePicker";
import { createErrorResponse } from "../support/api/http";
import { addOffer, offerState } from "../support/api/offers";
import { dropResponses, getRequests, overrideRoute, refuseRoute } from "../support/api/server";
import { pressControl, typeText } from "../support/renderApp";
import { openOffers, saveDraft, startNewOffer } from "./offersSupport";

function refuseFields(route, fieldNames) {
  const fields = Object.fromEntries(fieldNames.map((name) => [name, "is invalid"]));
  overrideRoute(route, () => createErrorResponse(422, "validation_failed", fields));
}

/** Starts a new offer, whose publication the server refuses because of `fieldNames`. */
async function publishInvalidOffer(fieldNames) {
  refuseFields("POST /coordinator/opportunities/:id/publish", fieldNames);
  await startNewOffer();
  await pressControl("Publish");
  await screen.findByText(/^To check:/);
}

async function saveIntoConflict() {
  const offer = addOffer();
  await openOffers();
  await pressControl(/^Welder,/);
  await typeText("Title in English", "My title");
  Object.assign(offer, { titleEn: "Their title", version: 2 });
  refuseRoute("PUT /coordinator/opportunities/:id", 409, "edit_conflict", 1);
  await pressControl("Save");
  await screen.findByText(/Someone else has just changed this/);
  return offer;
}

it("marks the language that has no text", async () => {
  await startNewOffer();
  expect(screen.getAllByRole("radio", { name: /empty/ })).toEqual([
    screen.getByRole("radio", { name: "Français · empty" }),
  ]);
});

it("saves the deadline as a calendar date", async () => {
  await startNewOffer();
  await pressControl(/^Deadline/);
  selectDate(new Date(2031, 1, 28, 23, 30));
  await saveDraft();
  expect(offerState.offers[0].deadline).toBe("2031-02-28");
});

it.each([
  ["Web link", "contactUrl", " www.wouri.example ", "https://www.wouri.example"],
  ["Web link", "contactUrl", "https://wouri.example/jobs.", "https://wouri.example/jobs"],
  ["Web link", "contactUrl", "jobs@wouri.example", "jobs@wouri.example"],
  ["E-mail", "contactEmail", "mailto:jobs@wouri.example", "jobs@wouri.example"],
  ["E-mail", "contactEmail", "jobs@wouri.example ;", "jobs@wouri.example"],
  ["Title in English", "titleEn", "Pastry and\r\n bread  course\n", "Pastry and bread course"],
])("%s: sends %s typed as %j as %j", async (label, fieldName, typedText, expectedValue) => {
  await startNewOffer();
  await typeText(label, typedText);
  await saveDraft();
  expect(offerState.offers[0][fieldName]).toBe(expectedValue);
});

it("says that a closed offer stays closed when it is only saved", async () => {
  addOffer({ status: "closed" });
  await openOffers();
  await pressControl(/^Welder,/);
  await pressControl("Save");
  expect(await screen.findByText("The offer is saved. It stays closed.")).toBeOnTheScreen();
});

it("republishes a closed offer", async () => {
  addOffer({ status: "closed" });
  await openOffers();
  await pressControl(/^Welder,/);
  await pressControl("Republish");
  expect(await screen.findByRole("button", { name: /^Welder,.*Open/ })).toBeOnTheScreen();
});

it("shows no toast about the previous offer", async () => {
  await startNewOffer();
  await saveDraft();
  await pressControl("New offer");
  await screen.findByLabelText("Title in English");
  expect(screen.queryByText(/^The draft is saved/)).not.toBeOnTheScreen();
});

it("previews unsaved text", async () => {
  await startNewOffer();
  await pressControl("Preview");
  expect(await screen.findByRole("heading", { name: "Pastry course" })).toBeOnTheScreen();
});

it("names the fields that the server refuses to publish", async () => {
  await publishInvalidOffer(["lat", "organiser"]);
  expect(screen.getByText("To check: Organiser, Address.")).toBeOnTheScreen();
});

it("names a malformed field of a draft", async () => {
  refuseFields("POST /coordinator/opportunities", ["contactPhone"]);
  await startNewOffer();
  await pressControl("Save draft");
  expect(await screen.findByText("To check: Phone.")).toBeOnTheScreen();
});

it("says that the draft is saved when only its publication fails", async () => {
  await publishInvalidOffer(["organiser"]);
  expect(await screen.findByText("Saved, but not published yet.")).toBeOnTheScreen();
});

it("closes without a question after a refused publication", async () => {
  await publishInvalidOffer(["organiser"]);
  await pressControl("Close");
  expect(await screen.findByRole("button", { name: /^Pastry course,.*Draft/ })).toBeOnTheScreen();
});

it("clears the error of a missing text once it is typed in English", async () => {
  await publishInvalidOffer(["organiser", "descriptionFr"]);
  await typeText("Description in English", "Learn to bake.");
  expect(await screen.findByText("To check: Organiser.")).toBeOnTheScreen();
});

it("scrolls to the first invalid field", async () => {
  refuseFields("POST /coordinator/opportunities", ["contactUrl", "town"]);
  await startNewOffer();
  for (const [label, y] of Object.entries({ Organiser: 100, Town: 1400, "Web link": 2900 }))
    fireEvent(screen.getByText(label), "layout", { nativeEvent: { layout: { y } } });
  await pressControl("Save draft");
  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1400, animated: false }),
  );
});

it("switches to the language of an invalid text", async () => {
  refuseFields("POST /coordinator/opportunities", ["titleEn"]);
  await startNewOffer("a".repeat(121));
  await pressControl("Français · empty", "radio");
  await pressControl("Save draft");
  expect(await screen.findByText("Shorten this to 120 characters.")).toBeOnTheScreen();
});

it("sends the text of a new offer once", async () => {
  await startNewOffer();
  await saveDraft();
  expect(getRequests(`PUT /coordinator/opportunities/${offerState.offers[0].id}`)).toEqual([]);
});

it("accepts no typing while the offer is being saved", async () => {
  let sendResponse;
  const responseSignal = new Promise((resolve) => (sendResponse = resolve));
  overrideRoute("POST /coordinator/opportunities", (runHandler) => responseSignal.then(runHandler));
  await startNewOffer("Pastry course");
  await pressControl("Save draft");
  await screen.findByRole("button", { name: "Save draft", busy: true });
  await userEvent.type(screen.getByLabelText("Title in English"), "s");
  expect(screen.getByLabelText("Title in English")).toHaveDisplayValue("Pastry course");
  sendResponse();
  await screen.findByText(/^The draft is saved/);
});

it("stores one draft with the latest text after a lost response", async () => {
  dropResponses("POST /coordinator/opportunities", 1);
  await startNewOffer("First title");
  await pressControl("Save draft");
  await screen.findByText(/cannot reach Sanaga/);
  await typeText("Title in English", "Second title");
  await saveDraft();
  expect(offerState.offers).toMatchObject([{ titleEn: "Second title" }]);
});

it("keeps the typed text after an edit conflict", async () => {
  await saveIntoConflict();
  expect(screen.getByLabelText("Title in English")).toHaveDisplayValue("My title");
});

it("replaces the conflicting version on request", async () => {
  const offer = await saveIntoConflict();
  await pressControl("Replace it with mine");
  await screen.findByText("The offer is saved.");
  expect(offer).toMatchObject({ titleEn: "My title", version: 2 });
});

it("asks before discarding unsaved text", async () => {
  await startNewOffer();
  await pressControl("Close");
  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});
