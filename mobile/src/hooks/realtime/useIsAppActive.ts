import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

function subscribeToFocusState(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** False while the app is in the background. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToFocusState, () => focusManager.isFocused());
}
