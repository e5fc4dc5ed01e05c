import * as Location from "expo-location";
import { expoLocationAdapter } from "../../src/device/expo/location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const POSITION = { lat: 3.848, lng: 11.502 };
const LAT_LNG = { latitude: 3.848, longitude: 11.502 };

describe("location", () => {
  beforeEach(() => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  });

  it.each(["getLastKnownPositionAsync", "getCurrentPositionAsync"])(
    "returns the position from %s",
    async (functionName) => {
      Location[functionName].mockResolvedValue({ coords: LAT_LNG });
      expect(await expoLocationAdapter.requestPosition()).toEqual({
        status: "found",
        position: POSITION,
      });
    },
  );

  it("reports a denied permission", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await expoLocationAdapter.requestPosition()).toEqual({ status: "denied" });
  });

  it("reports disabled location services", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await expoLocationAdapter.requestPosition()).toEqual({ status: "disabled" });
  });

  it("reports a native error as unavailable", async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("No provider."));
    expect(await expoLocationAdapter.requestPosition()).toEqual({ status: "unavailable" });
  });

  it("times out after 15 seconds", async () => {
    jest.useFakeTimers();
    const result = expoLocationAdapter.requestPosition();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await result).toEqual({ status: "unavailable" });
  });
});
