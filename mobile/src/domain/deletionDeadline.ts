import { addHours } from "date-fns/addHours";
import { LIMITS } from "../api/constants";
import { getDoualaDate } from "./doualaDate";

/** Returns the last day for erasure as YYYY-MM-DD. A null `requestedAt` stands for a request made now. */
export function computeDeletionDeadline(requestedAt: string | null): string {
  return getDoualaDate(addHours(requestedAt ?? Date.now(), 24 * LIMITS.deletionDeadlineDays));
}
