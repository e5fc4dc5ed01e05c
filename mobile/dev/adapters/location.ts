import type { LocationAdapter } from "../../src/device/location";

export const previewLocationAdapter: LocationAdapter = {};
