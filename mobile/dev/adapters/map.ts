import type { MapAdapter } from "../../src/device/map";

export const previewMapAdapter: MapAdapter = {};
