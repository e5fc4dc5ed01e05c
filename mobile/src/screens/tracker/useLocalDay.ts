import { focusManager } from "@tanstack/react-query";
import { startOfToday } from "date-fns/startOfToday";
import { useSyncExternalStore } from "react";

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Changes when the app resumes on another day. As a `key`, it refreshes labels such as "tomorrow". */
export function useLocalDay(): number {
  return useSyncExternalStore(subscribeToAppFocus, () => startOfToday().getTime());
}
