import { fireEvent, screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";
import { ScrollView } from "react-native";
import { selectDate } from "../support/adapters/DatePicker";
import { addUser } from "../support/api/auth";
import { createErrorResponse } from "../support/api/http";
import { addOffer, offerState } from "../support/api/offers";
import { getRequests, overrideRoute, refuseRoute } from "../support/api/server";
import { pressControl, renderApp, typeText } from "../support/renderApp";

function refuseFields(route, fieldNames) {
  const fields = Object.fromEntries(fieldNames.map((name) => [name, "is invalid"]));
  overrideRoute(route, () => createErrorResponse(422, "validation_failed", fields));
}

async function openOffers() {
  await renderApp({ user: addUser({ role: "coordinator", staffName: "Mireille Abena" }) });
  await pressControl("Offers", "tab");
}

async function startNewOffer(title = "Pastry course") {
  await openOffers();
  await pressControl("New offer");
  await typeText("Title in English", title);
}

async function saveDraft() {
  await pressControl("Save draft");
  await screen.findByText(/^The draft is saved/);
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

describe("list", () => {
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
});

describe("form", () => {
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

  it("adds https to a link without a scheme", async () => {
    await startNewOffer();
    await typeText("Web link", " www.wouri.example ");
    await saveDraft();
    expect(offerState.offers[0].contactUrl).toBe("https://www.wouri.example");
  });

  it("previews unsaved text", async () => {
    await startNewOffer();
    await pressControl("Preview");
    expect(await screen.findByRole("heading", { name: "Pastry course" })).toBeOnTheScreen();
  });

  it("names the fields that block publication", async () => {
    await publishInvalidOffer(["lat", "lng", "descriptionFr", "organiser"]);
    expect(screen.getByText("To check: Organiser, Description, Address.")).toBeOnTheScreen();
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
    await screen.findByText(/^To check:/);
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1400, animated: false });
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

  it("stores one draft with the latest text after a lost response", async () => {
    overrideRoute(
      "POST /coordinator/opportunities",
      (runHandler) => runHandler().then(HttpResponse.error),
      1,
    );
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
});
