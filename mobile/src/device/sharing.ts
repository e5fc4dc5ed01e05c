export type SharingAdapter = object;
