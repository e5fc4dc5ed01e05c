import type { LocationAdapter } from "../../src/device/location";

export const previewLocationAdapter: LocationAdapter = {
  requestPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: "found", position: { lat: coords.latitude, lng: coords.longitude } }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? "denied" : "unavailable" }),
        { timeout: 15_000 },
      );
    }),
  openSettings: async () => window.alert("Allow location in the browser’s site settings."),
};
