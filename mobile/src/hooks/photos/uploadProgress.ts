import { create } from "zustand";

interface UploadProgress {
  photoId: string;
  percent: number;
}

/** The upload channel sends one photo at a time. */
const useUploadStore = create<{ progress: UploadProgress | null }>(() => ({ progress: null }));

export function setUploadProgress(progress: UploadProgress | null): void {
  useUploadStore.setState({ progress });
}

/** Returns undefined unless the photo is being sent now. */
export function useUploadPercent(photoId: string): number | undefined {
  return useUploadStore(({ progress }) =>
    progress?.photoId === photoId ? progress.percent : undefined,
  );
}
