import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "./src/App";
import { expoAdapters } from "./src/device/expo";
import { resolveApiUrl } from "./src/device/expo/apiUrl";

const apiUrl = resolveApiUrl({
  configuredUrl: process.env.EXPO_PUBLIC_API_URL,
  metroHost: Constants.expoConfig?.hostUri,
  isRelease: !__DEV__,
});

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters: expoAdapters, apiUrl }));
