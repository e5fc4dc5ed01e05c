export function useTrackerSync(): void {}
