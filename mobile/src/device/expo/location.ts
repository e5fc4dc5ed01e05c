import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from "expo-location";
import { Linking } from "react-native";
import type { LocationAdapter, PositionResult } from "../location";
import { runSystemActivity } from "../systemActivity";

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

/** expo-location has no timeout option, and waits indefinitely without a signal. */
function getPositionWithTimeout(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position after ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function requestPosition(): Promise<PositionResult> {
  try {
    // Android's permission dialog sends the app to the background.
    const permission = await runSystemActivity(requestForegroundPermissionsAsync);
    // Checked first, because iOS reports a denied permission while location is off.
    if (!(await hasServicesEnabledAsync())) return { status: "disabled" };
    if (!permission.granted) return { status: "denied" };

    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getPositionWithTimeout());
    return { status: "found", position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: "unavailable" };
  }
}

export const expoLocationAdapter: LocationAdapter = {
  requestPosition,
  openSettings: () => Linking.openSettings(),
};
