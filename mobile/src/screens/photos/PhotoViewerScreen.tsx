import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatByteCount } from "../../components/photos/formatByteCount";
import { PhotoPicker } from "../../components/photos/PhotoPicker";
import { RemovePhotoSheet } from "../../components/photos/RemovePhotoSheet";
import { colors, Row, Screen, StackHeader, Text, useIsLargeText } from "../../design-system";
import type { ScreenProps } from "../../navigation/types";
import { PhotoStage } from "./components/PhotoStage";
import { ThumbnailStrip, ToolbarButton } from "./components/ViewerControls";
import type { ZoomHandle } from "./components/ZoomablePhoto";

export function PhotoViewerScreen({ navigation, route }: ScreenProps<"PhotoViewer">): ReactElement {
  const { t } = useTranslation();
  const { photos, initialIndex, editableTarget } = route.params;
  const [{ index, quarterTurns }, setView] = useState({ index: initialIndex, quarterTurns: 0 });
  const [openSheet, setOpenSheet] = useState<"retake" | "remove" | null>(null);
  const isLargeText = useIsLargeText();
  const zoomRef = useRef<ZoomHandle>(null);

  const photo = photos[index];
  if (!photo) throw new Error(`index ${index} is outside the ${photos.length} photos.`);
  const title = t("photos.viewer.title", { number: index + 1, total: photos.length });

  function showPhoto(nextIndex: number): void {
    if (nextIndex !== index && photos[nextIndex]) setView({ index: nextIndex, quarterTurns: 0 });
  }

  const toolbar = (
    <Row wrap>
      <ToolbarButton
        icon="search-outline"
        label={t("photos.viewer.zoom")}
        onPress={() => zoomRef.current?.toggleZoom()}
      />
      <ToolbarButton
        icon="refresh-outline"
        label={t("photos.viewer.rotate")}
        onPress={() => setView({ index, quarterTurns: (quarterTurns + 1) % 4 })}
      />
      {editableTarget && (
        <>
          <ToolbarButton
            icon="camera-outline"
            label={t("photos.viewer.retake")}
            onPress={() => setOpenSheet("retake")}
          />
          <ToolbarButton
            icon="trash-outline"
            tone="danger"
            label={t("photos.viewer.remove")}
            onPress={() => setOpenSheet("remove")}
          />
        </>
      )}
    </Row>
  );

  return (
    <Screen
      backdrop={<View style={styles.backdrop} />}
      header={
        <StackHeader
          backKind="close"
          title={title}
          trailing={
            !isLargeText && (
              <Text variant="caption" tone="secondary">
                {formatByteCount(photo.byteCount)}
              </Text>
            )
          }
        />
      }
      footer={
        <>
          {photos.length > 1 && (
            <ThumbnailStrip photos={photos} selectedIndex={index} onSelect={showPhoto} />
          )}
          {toolbar}
        </>
      }
    >
      <PhotoStage
        photo={photo}
        label={title}
        quarterTurns={quarterTurns}
        onSwipe={(step) => showPhoto(index + step)}
        zoomRef={zoomRef}
      />
      {editableTarget && (
        <>
          <PhotoPicker
            isVisible={openSheet === "retake"}
            title={t("photos.viewer.retakeTitle")}
            options={{ target: editableTarget, maxCount: 1, replacedPhotoId: photo.id }}
            onClose={() => setOpenSheet(null)}
            onPicked={() => navigation.goBack()}
          />
          <RemovePhotoSheet
            target={editableTarget}
            photoId={openSheet === "remove" ? photo.id : null}
            onClose={() => setOpenSheet(null)}
            onRemoved={() => navigation.goBack()}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.footer },
});
