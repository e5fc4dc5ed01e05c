import { randomUUID } from "node:crypto";
import { createTestState, http } from "./http";

export const questionnairesState = createTestState(() => ({
  /** Newest first. */
  results: [],
  /** The computed fields that the next submission gets. */
  nextScoring: {},
}));

export function addQuestionnaireResult(overrides = {}) {
  const result = {
    id: randomUUID(),
    kind: "wellbeing",
    score: 55,
    band: "medium",
    takenAt: "2025-12-06T12:00:00.000Z",
    nextRetakeDate: "2025-12-13",
    suggestsSupport: false,
    suggestsHelpline: false,
    ...overrides,
  };
  questionnairesState.results.unshift(result);
  return result;
}

export const questionnairesHandlers = [
  http.get("/me/questionnaire-results", ({ response }) =>
    response(200).json({ items: questionnairesState.results }),
  ),
  http.post("/me/questionnaire-results", async ({ request, response }) => {
    const { id, kind, occurredAt } = await request.json();
    const { nextScoring } = questionnairesState;
    return response(201).json(
      addQuestionnaireResult({ id, kind, takenAt: occurredAt, ...nextScoring }),
    );
  }),
];
