import { buildTimelineSteps } from "../../src/components/requests/timelineSteps";

/** The time of each event is its index in `history`. */
function describeSteps(history) {
  const events = history.map((toState, index) => ({ toState, at: String(index) }));
  const steps = buildTimelineSteps({ state: history.at(-1), events });
  return steps.map(({ state, status, at }) => [state, status, at]);
}

describe("buildTimelineSteps", () => {
  it("shows resolved as upcoming again after a reopening", () => {
    expect(
      describeSteps(["submitted", "assigned", "in_progress", "resolved", "in_progress"]),
    ).toEqual([
      ["submitted", "done", "0"],
      ["assigned", "done", "1"],
      ["in_progress", "current", "4"],
      ["resolved", "upcoming", undefined],
    ]);
  });

  it("omits the states that a cancelled request never reached", () => {
    expect(describeSteps(["submitted", "cancelled"])).toEqual([
      ["submitted", "done", "0"],
      ["cancelled", "current", "1"],
    ]);
  });

  it("ends a closed request with closed in place of resolved", () => {
    const steps = describeSteps(["submitted", "assigned", "in_progress", "resolved", "closed"]);
    expect(steps.map(([state]) => state)).toEqual([
      "submitted",
      "assigned",
      "in_progress",
      "closed",
    ]);
  });
});
