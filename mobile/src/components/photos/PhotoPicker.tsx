import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconTile, ListGroup, ListRow, Notice, Sheet } from "../../design-system";
import type { CameraRefusal, PhotoSource } from "../../device/photos";
import type { PickOptions } from "../../hooks/photos/photoTarget";
import { usePhotoImport } from "../../hooks/photos/usePhotoImport";
import { usePhotoPicking } from "../../hooks/photos/usePhotoPicking";
import { CameraPermissionSheet } from "./CameraPermissionSheet";

interface PhotoPickerProps {
  isVisible: boolean;
  title: string;
  options: PickOptions;
  onClose: () => void;
  /** Called when the user has picked at least one image, as its import starts. */
  onPicked?: () => void;
  /** Further actions, below the sources. */
  children?: ReactNode;
}

/** The camera-or-gallery sheet, and the explanation that follows a refused permission. Keep it mounted while hidden. */
export function PhotoPicker({
  isVisible,
  title,
  options,
  onClose,
  onPicked,
  children,
}: PhotoPickerProps): ReactElement {
  const { t } = useTranslation();
  const { requestCameraPermission, openSettings, pickImages } = usePhotoPicking();
  const importImages = usePhotoImport();
  const [isRefusalVisible, setIsRefusalVisible] = useState(false);
  // Kept after its sheet closes, so that the text does not change during the fade.
  const [refusal, setRefusal] = useState<CameraRefusal>("denied");
  const chosenSource = useRef<PhotoSource | null>(null);

  function closeSheets(): void {
    setIsRefusalVisible(false);
    onClose();
  }

  function chooseSource(source: PhotoSource): void {
    chosenSource.current = source;
    closeSheets();
  }

  async function openChosenSource(): Promise<void> {
    const source = chosenSource.current;
    chosenSource.current = null;
    if (!source) return;

    const permission = source === "camera" ? await requestCameraPermission() : "granted";
    if (permission !== "granted") {
      setRefusal(permission);
      setIsRefusalVisible(true);
      return;
    }
    const uris = await pickImages(source, options);
    if (uris.length === 0) return;
    void importImages(options, uris);
    onPicked?.();
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={title}
        onClose={onClose}
        onDismissed={() => void openChosenSource()}
      >
        <ListGroup>
          <ListRow
            leading={<IconTile name="camera" />}
            label={t("photos.source.camera")}
            onPress={() => chooseSource("camera")}
          />
          <ListRow
            leading={<IconTile name="images" tone="info" />}
            label={t("photos.source.gallery")}
            hint={
              options.maxCount > 1
                ? t("photos.source.galleryHint", { maxCount: options.maxCount })
                : undefined
            }
            onPress={() => chooseSource("gallery")}
          />
        </ListGroup>
        {options.target.kind === "profile" ? (
          <Notice icon="lock-closed-outline" message={t("photos.profile.privacy")} />
        ) : (
          <Notice icon="document-text-outline" tone="info" message={t("photos.documentTip")} />
        )}
        {children}
        <Button variant="text" label={t("common.cancel")} onPress={onClose} />
      </Sheet>
      <CameraPermissionSheet
        isVisible={isRefusalVisible}
        refusal={refusal}
        targetKind={options.target.kind}
        onChooseSource={chooseSource}
        onOpenSettings={() => {
          closeSheets();
          void openSettings();
        }}
        onClose={closeSheets}
        onDismissed={() => void openChosenSource()}
      />
    </>
  );
}
