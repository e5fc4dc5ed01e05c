import type { LocationAdapter } from "../location";

export const expoLocationAdapter: LocationAdapter = {};
