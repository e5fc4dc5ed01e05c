import { screen, waitFor } from "@testing-library/react-native";
import { getProfile } from "../support/api/profile";
import { clearOverrides, refuseRoute } from "../support/api/server";
import { pressControl, typeText } from "../support/renderApp";
import { openProfileTab } from "./openProfileTab";

async function openSkills(profileOverrides = {}) {
  const user = await openProfileTab(profileOverrides);
  await pressControl(/^Skills and preferences/);
  return user;
}

describe("skill picker", () => {
  it("adds a skill found by its local name", async () => {
    const user = await openSkills({ skills: [] });
    await typeText("Search skills", "bendskin");
    await pressControl("Motorbike taxi", "checkbox");
    await pressControl("Save");
    await waitFor(() => expect(getProfile(user).skills).toEqual(["moto_taxi"]));
  });

  it("adds a custom skill", async () => {
    const user = await openSkills({ skills: [] });
    await typeText("Search skills", " Drone piloting ");
    await pressControl("Add “Drone piloting”", "checkbox");
    await pressControl("Save");
    await waitFor(() => expect(getProfile(user).skills).toEqual(["Drone piloting"]));
  });

  it("adds a skill of another sector without typing", async () => {
    await openSkills();
    await pressControl("See all skills");
    await pressControl("Tailoring and fashion");
    await pressControl("Tailoring", "checkbox");
    await pressControl("Done");
    expect(await screen.findByRole("checkbox", { name: "Tailoring" })).toBeChecked();
  });

  it("removes a selected skill", async () => {
    await openSkills();
    await pressControl("Driving", "checkbox");
    expect(await screen.findByText("1 of 15")).toBeOnTheScreen();
  });

  it("suggests skills of the profile's sectors only", async () => {
    await openSkills({ sectors: ["trade"] });
    expect(await screen.findByRole("checkbox", { name: "Market trading" })).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox", { name: "Masonry" })).not.toBeOnTheScreen();
  });

  it("refuses a 16th skill with an explanation", async () => {
    await openSkills({ skills: Array.from({ length: 15 }, (_, index) => `Skill ${index}`) });
    await pressControl("Masonry", "checkbox");
    expect(await screen.findByText(/Remove one to add another/)).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Masonry" })).not.toBeChecked();
  });

  it("loads the catalog on retry after an error", async () => {
    refuseRoute("GET /catalog", 500, "internal_error");
    await openSkills();
    await screen.findByText(/^The list did not load/);
    clearOverrides();
    await pressControl(/^The list did not load/);
    expect(await screen.findByRole("checkbox", { name: "Masonry" })).toBeOnTheScreen();
  });
});
