import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet } from "../../design-system";
import type { CameraRefusal, PhotoSource } from "../../device/photos";
import type { PhotoTarget } from "../../hooks/photos/photoTarget";

interface CameraPermissionSheetProps {
  isVisible: boolean;
  refusal: CameraRefusal;
  targetKind: PhotoTarget["kind"];
  onChooseSource: (source: PhotoSource) => void;
  onOpenSettings: () => void;
  onClose: () => void;
  onDismissed: () => void;
}

export function CameraPermissionSheet({
  refusal,
  targetKind,
  onChooseSource,
  onOpenSettings,
  ...sheetProps
}: CameraPermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const canAskAgain = refusal === "denied";
  const explanation = t(`photos.permission.${refusal}.message`);
  const alternative = t(`photos.permission.optional.${targetKind}`);
  return (
    <Sheet
      {...sheetProps}
      icon="camera"
      title={t(`photos.permission.${refusal}.title`)}
      message={`${explanation} ${alternative}`}
    >
      {canAskAgain && (
        <Button label={t("photos.permission.allow")} onPress={() => onChooseSource("camera")} />
      )}
      <Button
        variant={canAskAgain ? "secondary" : "primary"}
        label={t("common.openSettings")}
        onPress={onOpenSettings}
      />
      <Button
        variant="secondary"
        icon="images-outline"
        label={t("photos.source.gallery")}
        onPress={() => onChooseSource("gallery")}
      />
      <Button variant="text" label={t("photos.permission.skip")} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
