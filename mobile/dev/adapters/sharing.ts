import type { SharingAdapter } from "../../src/device/sharing";

export const previewSharingAdapter: SharingAdapter = {};
