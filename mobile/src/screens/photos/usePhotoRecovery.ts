import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../design-system";
import type { PhotoTarget } from "../../hooks/photos/photoTarget";
import { usePhotoFileCleanup } from "../../hooks/photos/usePhotoFileCleanup";
import { usePhotoImport } from "../../hooks/photos/usePhotoImport";
import { usePhotoPicking } from "../../hooks/photos/usePhotoPicking";

/** At start-up, attaches a photo taken just before Android killed the app, then deletes leftover files. */
export function usePhotoRecovery(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { takeInterruptedPick } = usePhotoPicking();
  const importImages = usePhotoImport();
  const deleteLeftoverFiles = usePhotoFileCleanup();

  function openTargetScreen(target: PhotoTarget): void {
    if (target.kind === "draft") navigation.navigate("NewRequest");
    if (target.kind === "request") {
      navigation.navigate("RequestDetail", { requestId: target.requestId });
    }
  }

  const recoverPhotos = useEffectEvent(async () => {
    const pick = await takeInterruptedPick();
    if (pick) {
      openTargetScreen(pick.options.target);
      showToast({ message: t("photos.recovered", { count: pick.uris.length }) });
      await importImages(pick.options, pick.uris);
    }
    await deleteLeftoverFiles();
  });

  useEffect(() => {
    recoverPhotos().catch((error: unknown) => console.warn("Photo recovery failed.", error));
  }, []);
}
