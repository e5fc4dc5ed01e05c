import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { configureApiClient } from "../../src/api/client";
import { closeSession } from "../../src/session/sessionLifecycle";
import { API_URL } from "./api/http";
import { apiServer, serverState } from "./api/server";

configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => {
  configureApiClient(API_URL, () => undefined);
  apiServer.listen({ onUnhandledRequest: "error" });
});

beforeEach(async () => {
  // Queries and the queue update React from network callbacks, which `act` cannot wrap; tests wait on conditions.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  getLocales.mockReturnValue([{ languageCode: "en" }]);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await closeSession();
  expect(serverState.unhandledRequests).toEqual([]);
});

afterAll(() => apiServer.close());
