import type { Schemas } from "../../api/types";
import { isRequestActive } from "../../domain/requestState";

const STATE_SEQUENCE = ["submitted", "assigned", "in_progress", "resolved"] as const;

export interface TimelineStep {
  state: Schemas["RequestState"];
  status: "done" | "current" | "upcoming";
  /** When the request last entered `state`; undefined for an upcoming or unconfirmed step. */
  at: string | undefined;
}

/** Returns at most four steps: an ended request shows the states that it reached, with its final state in place of `resolved`. */
export function buildTimelineSteps(
  request: Pick<Schemas["RequestDetail"], "state" | "events">,
): TimelineStep[] {
  const entryTimes = new Map(request.events.map((event) => [event.toState, event.at]));
  const reachedStates = STATE_SEQUENCE.filter(
    (state) => state !== "resolved" && entryTimes.has(state),
  );
  const states = isRequestActive(request) ? [...STATE_SEQUENCE] : [...reachedStates, request.state];
  const currentIndex = states.findIndex((state) => state === request.state);

  return states.map((state, index) => {
    if (index > currentIndex) return { state, status: "upcoming", at: undefined };
    return { state, status: index < currentIndex ? "done" : "current", at: entryTimes.get(state) };
  });
}
