import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from "expo/config-plugins";
import englishPrompts from "./assets/locales/en.json";

const BACKGROUND_COLOR = "#0A1628";
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

/** Expo sets NODE_ENV to "production" when it bundles a release, which could not start without this address. */
function assertReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (process.env.NODE_ENV === "production" && !apiUrl.startsWith("https://")) {
    throw new Error(`A release bundle needs an https:// EXPO_PUBLIC_API_URL; got "${apiUrl}".`);
  }
}

/** Reminders are local. expo-notifications also links Firebase Messaging, which must never register with Google. */
const withoutFirebaseRegistration: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      "firebase_messaging_auto_init_enabled",
      "false",
    );
    return manifestConfig;
  });

/** expo-notifications adds the entitlement for remote notifications, which local ones do not need. */
const withoutPushEntitlement: ConfigPlugin = (expoConfig) =>
  withEntitlementsPlist(expoConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });

const config: ExpoConfig = {
  name: "Sanaga",
  slug: "sanaga",
  version: "1.0.1",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  locales: { en: "./assets/locales/en.json", fr: "./assets/locales/fr.json" },
  extra: { hasAndroidMapKey: Boolean(googleMapsApiKey) },
  android: {
    package: "cm.sanaga.app",
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      monochromeImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
    },
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  ios: {
    bundleIdentifier: "cm.sanaga.app",
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 112, backgroundColor: BACKGROUND_COLOR },
    ],
    ["expo-build-properties", { android: { usesCleartextTraffic: false } }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-localization", { supportedLocales: ["fr", "en"] }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#FF8A3D" }],
    [
      "expo-image-picker",
      {
        cameraPermission: englishPrompts.ios.NSCameraUsageDescription,
        photosPermission: englishPrompts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: englishPrompts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
    "@react-native-community/datetimepicker",
  ],
};

/** A function, because Expo loads this module once, before it sets NODE_ENV. */
export default function createConfig(): ExpoConfig {
  assertReleaseApiUrl();
  return withoutPushEntitlement(withoutFirebaseRegistration(structuredClone(config)));
}
