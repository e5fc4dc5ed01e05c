import type { SharingAdapter } from "../sharing";

export const expoSharingAdapter: SharingAdapter = {};
