import { addEventListener, configure } from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";
import { monitorConnectivity } from "../../src/offline/connectivity";
import { getRequests, overrideRoute, refuseRoute } from "../support/api/server";

const HEALTH_ROUTE = "HEAD /health";

let stopMonitoring;

function emitNetworkState(state) {
  const [listener] = addEventListener.mock.lastCall;
  listener(state);
}

beforeEach(() => {
  overrideRoute(HEALTH_ROUTE, () => new HttpResponse(null, { status: 200 }));
  stopMonitoring = monitorConnectivity();
});

afterEach(() => stopMonitoring());

it("disables NetInfo's reachability request to Google", () => {
  const [{ reachabilityShouldRun }] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it("is offline as soon as the phone has no network", () => {
  emitNetworkState({ isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);
});

it("is offline when the server fails, although Android has validated the network", async () => {
  refuseRoute(HEALTH_ROUTE, 503, "service_unavailable");
  emitNetworkState({ isConnected: true, isInternetReachable: true });
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
});

it("is online when the server answers, although Android has not validated the network", async () => {
  emitNetworkState({ isConnected: false });
  emitNetworkState({ isConnected: true, isInternetReachable: false });
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

it("stays offline while the health check is in flight", () => {
  emitNetworkState({ isConnected: false });
  emitNetworkState({ isConnected: true, isInternetReachable: true });
  expect(onlineManager.isOnline()).toBe(false);
});

it("shares one health check between concurrent network events", async () => {
  emitNetworkState({ isConnected: false });
  emitNetworkState({ isConnected: true });
  emitNetworkState({ isConnected: true });
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
  expect(getRequests(HEALTH_ROUTE)).toHaveLength(1);
});

it("comes back online without a network event once the server recovers", async () => {
  refuseRoute(HEALTH_ROUTE, 503, "service_unavailable", 1);
  emitNetworkState({ isConnected: true });
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});
