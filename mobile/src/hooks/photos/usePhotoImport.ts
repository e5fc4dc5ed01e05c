import { useMutation, useMutationState } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/shallow";
import { LIMITS } from "../../api/constants";
import { showToast } from "../../design-system";
import { compressPhoto } from "../../domain/photoCompression";
import { saveLocalPhoto } from "../../store/localPhotos";
import { useDevice } from "../useDevice";
import { useSession } from "../useSession";
import type { PhotoTarget, PickOptions } from "./photoTarget";
import { usePhotoEditor } from "./usePhotoEditor";

export const IMPORT_MUTATION_KEY = ["photoImport"];

/** A profile photo is only shown as an avatar, so more pixels would only cost mobile data. */
const MAX_PROFILE_SIDE_PIXELS = 640;

type ImportVariables = PickOptions & { uri: string };

/** The returned function compresses each picked image, attaches it and deletes its temporary file. */
export function usePhotoImport(): (options: PickOptions, uris: string[]) => Promise<void> {
  const { t } = useTranslation();
  const { photos: adapter } = useDevice();
  const { userId } = useSession();
  const { attachPhoto } = usePhotoEditor();
  const { mutateAsync: importImage } = useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    // Mutations of one scope run one at a time: a decoded 12-megapixel photo takes 48 MB.
    scope: { id: "photoImport" },
    async mutationFn({ uri, ...options }: ImportVariables) {
      const maxSidePixels =
        options.target.kind === "profile" ? MAX_PROFILE_SIDE_PIXELS : LIMITS.maxPhotoSidePixels;
      try {
        const compressedPhoto = await compressPhoto(await adapter.decodeImage(uri), maxSidePixels);
        await attachPhoto(options, await saveLocalPhoto(adapter, userId, compressedPhoto));
      } finally {
        await adapter.deleteTemporaryFile(uri);
      }
    },
    onError: () => showToast({ kind: "error", message: t("photos.importFailed") }),
  });

  return async (options, uris) => {
    // `maxCount` is only a request to the picker.
    const excessUris = uris.slice(options.maxCount);
    if (excessUris.length > 0) showToast({ kind: "info", message: t("errors.photo_limit") });
    await Promise.allSettled([
      ...uris.slice(0, options.maxCount).map((uri) => importImage({ ...options, uri })),
      ...excessUris.map((uri) => adapter.deleteTemporaryFile(uri)),
    ]);
  };
}

/** Returns one element for each photo of `target` that is being compressed or waits to be. */
export function useActiveImports(target: PhotoTarget): PickOptions[] {
  const imports = useMutationState({
    filters: { mutationKey: IMPORT_MUTATION_KEY, status: "pending" },
    select: (mutation) => mutation.state.variables as ImportVariables,
  });
  return imports.filter((activeImport) => shallow(activeImport.target, target));
}
