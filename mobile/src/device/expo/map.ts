import type { MapAdapter } from "../map";

export const expoMapAdapter: MapAdapter = {};
