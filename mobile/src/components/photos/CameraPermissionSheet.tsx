import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet } from "../../design-system";
import type { PhotoSource } from "../../device/photos";

interface CameraPermissionSheetProps {
  isVisible: boolean;
  /** True when the system no longer shows its prompt. */
  isBlocked: boolean;
  isForProfile: boolean;
  onChooseSource: (source: PhotoSource) => void;
  onOpenSettings: () => void;
  onClose: () => void;
  onDismissed: () => void;
}

export function CameraPermissionSheet({
  isBlocked,
  isForProfile,
  onChooseSource,
  onOpenSettings,
  ...sheetProps
}: CameraPermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const permission = isBlocked ? "blocked" : "denied";
  const explanation = t(`photos.permission.${permission}.message`);
  const alternative = t(`photos.permission.optional.${isForProfile ? "profile" : "request"}`);
  return (
    <Sheet
      {...sheetProps}
      icon="camera"
      title={t(`photos.permission.${permission}.title`)}
      message={`${explanation} ${alternative}`}
    >
      {!isBlocked && (
        <Button label={t("photos.permission.allow")} onPress={() => onChooseSource("camera")} />
      )}
      <Button
        variant={isBlocked ? "primary" : "secondary"}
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
