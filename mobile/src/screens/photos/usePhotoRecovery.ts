export function usePhotoRecovery(): void {}
