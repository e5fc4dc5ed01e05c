import type { ExpoConfig } from "expo/config";
import englishPrompts from "./assets/locales/en.json";

const BACKGROUND_COLOR = "#0A1628";
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: "Sanaga",
  slug: "sanaga",
  version: "1.0.0",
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

export default config;
