import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { isServerReachable } from "../api/client";

const OFFLINE_CHECK_INTERVAL_MS = 5_000;
const ONLINE_CHECK_INTERVAL_MS = 300_000;

interface HealthMonitor {
  /** Checks now, unless a check is in flight, and then at intervals. */
  startChecking: () => Promise<void>;
  stopChecking: () => void;
}

function createHealthMonitor(): HealthMonitor {
  let activeCheck: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function startChecking(): Promise<void> {
    if (activeCheck) return;
    clearTimeout(timer);
    activeCheck = new AbortController();
    const { signal } = activeCheck;
    const isOnline = await isServerReachable(signal);
    if (signal.aborted) return;
    activeCheck = undefined;
    onlineManager.setOnline(isOnline);
    timer = setTimeout(
      () => void startChecking(),
      isOnline ? ONLINE_CHECK_INTERVAL_MS : OFFLINE_CHECK_INTERVAL_MS,
    );
  }

  function stopChecking(): void {
    clearTimeout(timer);
    activeCheck?.abort();
    activeCheck = undefined;
  }

  return { startChecking, stopChecking };
}

/** Makes NetInfo emit its state, which starts a health check without waiting for the next interval. */
export function checkConnectivity(): void {
  void refresh();
}

/** "Online" means that the server's health check succeeds. Returns the function that stops monitoring. */
export function monitorConnectivity(): () => void {
  const { startChecking, stopChecking } = createHealthMonitor();
  // `isInternetReachable` is unusable: on Android, each native event overwrites it with the result
  // of the system's own request to Google, even with `useNativeReachability: false`.
  configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      stopChecking();
      onlineManager.setOnline(false);
    } else {
      void startChecking();
    }
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    // iOS delivers no network event in the background.
    if (state === "active") checkConnectivity();
    focusManager.setFocused(state === "active");
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
    stopChecking();
  };
}
