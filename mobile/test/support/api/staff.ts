import { randomUUID } from "node:crypto";
import { createTestState, http } from "./http";
import { findRequest, requestsState } from "./requests";

export const staffState = createTestState(() => ({
  /** In the order in which they are listed. */
  members: [],
  counts: {
    byState: { open: 0, submitted: 0, assigned: 0, in_progress: 0, resolved: 0 },
    waitingCount: 0,
    unassignedCount: 0,
  },
}));

export function addStaffMember(overrides = {}) {
  const member = {
    id: randomUUID(),
    identifier: `staff-${staffState.members.length + 1}@sanaga.example`,
    fullName: "Clarisse Mballa",
    role: "advisor",
    themes: ["wellbeing"],
    isActive: true,
    hasSignedIn: true,
    openRequestCount: 0,
    ...overrides,
  };
  staffState.members.push(member);
  return member;
}

function findMember(staffId) {
  return staffState.members.find(({ id }) => id === staffId);
}

export const staffHandlers = [
  http.get("/requests/counts", ({ response }) => response(200).json(staffState.counts)),
  http.post("/requests/{id}/assignment", async ({ request, params, response }) => {
    const { advisorId } = await request.json();
    const advisorName = findMember(advisorId).fullName;
    return response(200).json(Object.assign(findRequest(params.id), { advisorId, advisorName }));
  }),
  http.get("/coordinator/unassigned-requests", ({ response }) =>
    response(200).json({
      items: requestsState.requests.filter(({ advisorId }) => advisorId === null),
      nextCursor: null,
    }),
  ),
  http.get("/coordinator/advisors", ({ response }) =>
    response(200).json({ items: staffState.members.filter(({ role }) => role === "advisor") }),
  ),
  http.get("/coordinator/staff", ({ response }) =>
    response(200).json({ items: staffState.members }),
  ),
  http.post("/coordinator/staff", async ({ request, response }) =>
    response(201).json(addStaffMember({ ...(await request.json()), hasSignedIn: false })),
  ),
  http.patch("/coordinator/staff/{id}", async ({ request, params, response }) =>
    response(200).json(Object.assign(findMember(params.id), await request.json())),
  ),
];
