import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showToast } from "../../design-system";
import type { CameraPermission, PhotoSource } from "../../device/photos";
import { runSystemActivity } from "../../device/systemActivity";
import { useDevice } from "../useDevice";
import { useSession } from "../useSession";
import { pickOptionsSchema, type PickOptions } from "./photoTarget";

/** Holds the `PickOptions` while the camera or gallery is open, when Android may kill the app. */
const ACTIVE_PICK_ENTRY_NAME = "activePhotoPick";

export const PICK_MUTATION_KEY = ["photoPick"];

interface PhotoPicking {
  requestCameraPermission: () => Promise<CameraPermission>;
  openSettings: () => Promise<void>;
  /** Resolves to an empty array when the user cancels or the picker fails. */
  pickImages: (source: PhotoSource, options: PickOptions) => Promise<string[]>;
  /** Resolves to null unless the app was killed during a pick that this account started. */
  takeInterruptedPick: () => Promise<{ options: PickOptions; uris: string[] } | null>;
}

export function usePhotoPicking(): PhotoPicking {
  const { t } = useTranslation();
  const { photos: adapter } = useDevice();
  const { storage } = useSession();
  const { mutateAsync: runPick } = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    async mutationFn({ source, options }: { source: PhotoSource; options: PickOptions }) {
      await storage.writeEntry(ACTIVE_PICK_ENTRY_NAME, options);
      const uris = await runSystemActivity(() => adapter.pickImages(source, options.maxCount));
      await storage.removeEntry(ACTIVE_PICK_ENTRY_NAME);
      return uris;
    },
  });

  return {
    requestCameraPermission: () => runSystemActivity(() => adapter.requestCameraPermission()),
    openSettings: () => adapter.openSettings(),
    async pickImages(source, options) {
      try {
        return await runPick({ source, options });
      } catch {
        showToast({ kind: "error", message: t(`photos.pickFailed.${source}`) });
        return [];
      }
    },
    async takeInterruptedPick() {
      const uris = await adapter.takePendingImages();
      if (uris.length === 0) return null;
      const storedOptions = await storage.readEntry(ACTIVE_PICK_ENTRY_NAME);
      await storage.removeEntry(ACTIVE_PICK_ENTRY_NAME);
      const options = pickOptionsSchema.safeParse(storedOptions).data;
      return options ? { options, uris } : null;
    },
  };
}
