import { screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";
import { selectDate } from "../support/adapters/DatePicker";
import { addUser } from "../support/api/auth";
import { createErrorResponse } from "../support/api/http";
import { addOffer, offerState } from "../support/api/offers";
import { overrideRoute, refuseRoute } from "../support/api/server";
import { pressControl, renderApp, typeText } from "../support/renderApp";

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
  await screen.findByText("The offer is saved.");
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
    overrideRoute("POST /coordinator/opportunities/:id/publish", () =>
      createErrorResponse(422, "validation_failed", {
        organiser: "is required",
        town: "is required",
      }),
    );
    await startNewOffer();
    await pressControl("Publish");
    expect(await screen.findByText("To check: Organiser, Town.")).toBeOnTheScreen();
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
