import { screen } from "@testing-library/react-native";
import { addUser } from "../support/api/auth";
import { getRequests, refuseRoute } from "../support/api/server";
import { addStaffMember } from "../support/api/staff";
import { pressControl, renderApp, typeText } from "../support/renderApp";

async function openTeam() {
  const user = addUser({ role: "coordinator" });
  addStaffMember({ id: user.id, fullName: "Mireille Abena", role: "coordinator" });
  await renderApp({ user });
  await pressControl("Assign", "tab");
  await screen.findByText("Everyone has an advisor");
  await pressControl("See the team");
}

async function fillNewMemberForm() {
  await openTeam();
  await pressControl("Add a team member");
  await typeText("Full name", "Brenda Nkeng");
  await typeText("Phone number", "670000070");
}

describe("adding a member", () => {
  it("sends the form and returns to the list", async () => {
    await fillNewMemberForm();
    await pressControl("Stability", "checkbox");
    await pressControl("Add to the team");
    await screen.findByRole("button", { name: /^Brenda Nkeng, Advisor/ });
    expect(getRequests("POST /coordinator/staff")[0].body).toEqual({
      fullName: "Brenda Nkeng",
      identifier: "670000070",
      role: "advisor",
      themes: ["stability"],
    });
  });

  it("sends nothing without a name", async () => {
    await fillNewMemberForm();
    await typeText("Full name", " ");
    await pressControl("Add to the team");
    await screen.findByText("Write a name of 2 to 80 characters.");
    expect(getRequests("POST /coordinator/staff")).toEqual([]);
  });

  it("keeps the input when the identifier is in use", async () => {
    refuseRoute("POST /coordinator/staff", 409, "identifier_in_use");
    await fillNewMemberForm();
    await pressControl("Add to the team");
    await screen.findByText(/Another account already uses/);
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Brenda Nkeng");
  });

  it("asks before discarding the input", async () => {
    await fillNewMemberForm();
    await pressControl("Close");
    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });
});

describe("editing a member", () => {
  it("shows the new themes in the list", async () => {
    addStaffMember();
    await openTeam();
    await pressControl(/^Clarisse Mballa/);
    await pressControl("Stability", "checkbox");
    await pressControl("Save");
    expect(await screen.findByText("Well-being, Stability · 0 open")).toBeOnTheScreen();
  });

  it("warns that an advisor who becomes a coordinator loses their open requests", async () => {
    addStaffMember({ openRequestCount: 2 });
    await openTeam();
    await pressControl(/^Clarisse Mballa/);
    await pressControl(/^Coordinator/, "radio");
    expect(await screen.findByText(/Their 2 open requests will go back/)).toBeOnTheScreen();
  });

  it("deactivates after saying what happens to the open requests", async () => {
    const member = addStaffMember({ openRequestCount: 2 });
    await openTeam();
    await pressControl(/^Clarisse Mballa/);
    await pressControl("Deactivate this account");
    await screen.findByText(/their 2 open requests go back/);
    await pressControl("Deactivate");
    await screen.findByText("This account is deactivated and cannot sign in.");
    expect(member.isActive).toBe(false);
  });

  it("reactivates a deactivated member", async () => {
    const member = addStaffMember({ isActive: false });
    await openTeam();
    await pressControl(/^Clarisse Mballa/);
    await pressControl("Reactivate this account");
    await pressControl("Reactivate");
    await screen.findByText("Clarisse Mballa can sign in again");
    expect(member.isActive).toBe(true);
  });

  it("does not offer to deactivate the coordinator's own account", async () => {
    await openTeam();
    await pressControl(/^Mireille Abena/);
    await screen.findByText(/ask another coordinator/);
    expect(screen.queryByRole("button", { name: "Deactivate this account" })).toBeNull();
  });
});
