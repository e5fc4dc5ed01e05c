import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { getToday } from "../../domain/deadline";

/** Returns `getToday()`, and re-renders the caller when the app resumes on a later day. */
export function useToday(): string {
  return useSyncExternalStore(focusManager.subscribe, getToday);
}
