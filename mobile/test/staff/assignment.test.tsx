import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { addUser } from "../support/api/auth";
import { addRequest, buildBeneficiary } from "../support/api/requests";
import { refuseRoute } from "../support/api/server";
import { addStaffMember, staffState } from "../support/api/staff";
import { emitRequestsChanged } from "../support/fakeSocket";
import { pressControl, renderApp } from "../support/renderApp";

function addAssignableRequest(fullName, overrides = {}) {
  return addRequest({
    beneficiary: buildBeneficiary({ fullName }),
    allowedActions: ["add_note", "assign"],
    ...overrides,
  });
}

async function openAssignment({ fontScale = 1 } = {}) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
  await renderApp({ user: addUser({ role: "coordinator" }) });
  await pressControl(/^Assign/, "tab");
}

it("counts the unassigned requests on the tab", async () => {
  staffState.counts.unassignedCount = 4;
  await openAssignment();
  expect(await screen.findByRole("tab", { name: "Assign, 4 waiting" })).toBeOnTheScreen();
});

it("assigns the first request to the first advisor in one tap", async () => {
  const request = addAssignableRequest("Moussa Hamadou");
  const advisor = addStaffMember();
  addStaffMember({ fullName: "Paul Etoundi" });
  await openAssignment();
  await pressControl("Assign to Clarisse");
  await screen.findByText("Everyone has an advisor");
  expect(request.advisorId).toBe(advisor.id);
});

it("assigns the chosen request to the chosen advisor", async () => {
  const requests = [addAssignableRequest("Moussa Hamadou"), addAssignableRequest("Solange Bikoi")];
  addStaffMember();
  const advisor = addStaffMember({ fullName: "Paul Etoundi", openRequestCount: 3 });
  await openAssignment();
  await pressControl(/^Solange Bikoi/);
  const sheet = within(screen.getByLabelText("Choose an advisor"));
  fireEvent.press(await sheet.findByRole("radio", { name: "Paul Etoundi, Well-being · 3 open" }));
  await pressControl("Assign to Paul");
  await screen.findByText("Request assigned to Paul Etoundi");
  expect(requests.map(({ advisorId }) => advisorId)).toEqual([null, advisor.id]);
});

it("lists the advisors in a sheet under large text", async () => {
  addAssignableRequest("Moussa Hamadou");
  addStaffMember();
  await openAssignment({ fontScale: 2 });
  await pressControl(/^Moussa Hamadou/);
  expect(await screen.findByRole("heading", { name: "Choose an advisor" })).toBeOnTheScreen();
});

it("closes the sheet when a colleague assigns its request", async () => {
  addAssignableRequest("Moussa Hamadou");
  const request = addAssignableRequest("Solange Bikoi");
  await openAssignment();
  await pressControl(/^Solange Bikoi/);
  await screen.findByText("Choose an advisor");
  request.advisorId = addStaffMember().id;
  emitRequestsChanged(request.id);
  await waitFor(() => expect(screen.queryByText("Choose an advisor")).not.toBeOnTheScreen());
});

it("opens a request from its sheet", async () => {
  addAssignableRequest("Moussa Hamadou");
  addAssignableRequest("Solange Bikoi");
  await openAssignment();
  await pressControl(/^Solange Bikoi/);
  await pressControl(/^Solange Bikoi.*Read the request/);
  expect(await screen.findByLabelText("Note for staff")).toBeOnTheScreen();
});

it("marks an advisor who has never signed in", async () => {
  addAssignableRequest("Moussa Hamadou");
  addStaffMember({ hasSignedIn: false });
  await openAssignment();
  expect(await screen.findByRole("radio", { name: /Never signed in/ })).toBeOnTheScreen();
});

it("shows the fourth advisor on demand", async () => {
  addAssignableRequest("Moussa Hamadou");
  for (const fullName of ["Alain", "Brenda", "Clarisse", "Denise"]) addStaffMember({ fullName });
  await openAssignment();
  await pressControl("See all 4 advisors");
  expect(await screen.findByRole("radio", { name: /^Denise/ })).toBeOnTheScreen();
});

it("explains that the chosen advisor has been deactivated", async () => {
  addAssignableRequest("Moussa Hamadou");
  addStaffMember();
  refuseRoute("POST /requests/:id/assignment", 422, "validation_failed");
  await openAssignment();
  await pressControl("Assign to Clarisse");
  expect(await screen.findByText(/This advisor is no longer available/)).toBeOnTheScreen();
});

it("leads to the staff form when there is no advisor", async () => {
  addAssignableRequest("Moussa Hamadou");
  await openAssignment();
  await pressControl(/Add an advisor/);
  expect(await screen.findByText("New team member")).toBeOnTheScreen();
});

it("reassigns from the request's detail, skipping the current advisor", async () => {
  const currentAdvisor = addStaffMember();
  const nextAdvisor = addStaffMember({ fullName: "Paul Etoundi" });
  const request = addAssignableRequest("Moussa Hamadou", {
    state: "assigned",
    advisorId: currentAdvisor.id,
    advisorName: currentAdvisor.fullName,
  });
  await renderApp({ user: addUser({ role: "coordinator" }) });
  await pressControl(/^Moussa Hamadou/);
  await pressControl(/Change advisor/);
  await pressControl("Assign to Paul");
  await screen.findByText("Advisor: Paul Etoundi");
  expect(request.advisorId).toBe(nextAdvisor.id);
});
