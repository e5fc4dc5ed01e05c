import { addEventListener, configure } from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { monitorConnectivity } from "../../src/offline/connectivity";
import { API_URL } from "../support/api/http";

function emitNetworkState(state) {
  const [listener] = addEventListener.mock.lastCall;
  listener(state);
}

beforeEach(() => {
  monitorConnectivity(API_URL);
});

it("checks reachability against the app's own server", () => {
  expect(configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ useNativeReachability: false, reachabilityUrl: `${API_URL}/health` }),
  );
});

it("is offline on a connected network that does not reach the server", () => {
  emitNetworkState({ isConnected: true, isInternetReachable: false });
  expect(onlineManager.isOnline()).toBe(false);
});

it("stays offline while a reachability request is in flight", () => {
  emitNetworkState({ isConnected: false, isInternetReachable: false });
  emitNetworkState({ isConnected: true, isInternetReachable: null });
  expect(onlineManager.isOnline()).toBe(false);
});
