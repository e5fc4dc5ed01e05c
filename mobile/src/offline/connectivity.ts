import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Sends a reachability request now, without waiting for the next interval. */
export function checkConnectivity(): void {
  void refresh();
}

/** "Online" means that `${apiUrl}/health` answers 200. Returns the function that stops monitoring. */
export function monitorConnectivity(apiUrl: string): () => void {
  configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 5_000,
    reachabilityLongTimeout: 300_000,
    reachabilityRequestTimeout: 15_000,
  });
  const removeNetworkListener = addEventListener(({ isInternetReachable }) => {
    // The value is null while a reachability request is in flight.
    if (typeof isInternetReachable === "boolean") onlineManager.setOnline(isInternetReachable);
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    // iOS delivers no network event in the background.
    if (state === "active") checkConnectivity();
    focusManager.setFocused(state === "active");
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
