import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import type { MapAdapter } from "../map";
import { NativeMapView } from "./NativeMapView";

/** Google Maps crashes an Android build that has no API key. Expo Go has its own; Apple Maps needs none. */
function isSupported(): boolean {
  return (
    Platform.OS !== "android" ||
    isRunningInExpoGo() ||
    Constants.expoConfig?.extra?.hasAndroidMapKey === true
  );
}

export const expoMapAdapter: MapAdapter = { isSupported, MapView: NativeMapView };
