import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, showToast } from "../../design-system";
import type { PhotoTarget } from "../../hooks/photos/photoTarget";
import { usePhotoEditor } from "../../hooks/photos/usePhotoEditor";

interface RemovePhotoSheetProps {
  target: PhotoTarget;
  /** Null hides the sheet. */
  photoId: string | null;
  onClose: () => void;
  onRemoved?: () => void;
}

export function RemovePhotoSheet({
  target,
  photoId,
  onClose,
  onRemoved,
}: RemovePhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const { removePhoto } = usePhotoEditor();

  function confirmRemoval(): void {
    if (photoId === null) return;
    onClose();
    removePhoto(target, photoId).then(onRemoved, () =>
      showToast({ kind: "error", message: t("common.storageFailed") }),
    );
  }

  return (
    <ConfirmSheet
      isDestructive
      isVisible={photoId !== null}
      icon="trash"
      title={t("photos.removal.title")}
      message={t("photos.removal.message")}
      confirmLabel={t("photos.removal.confirm")}
      cancelLabel={t("photos.removal.cancel")}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}
