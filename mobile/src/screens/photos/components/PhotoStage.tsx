import { useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { getErrorCode } from "../../../api/errors";
import { PhotoImage } from "../../../components/photos/PhotoImage";
import { PhotoThumbnail } from "../../../components/photos/PhotoThumbnail";
import { colors, Icon, Notice, radii, Row, spacing, Text } from "../../../design-system";
import type { ViewablePhoto } from "../../../hooks/photos/queries";
import { usePhotoUri } from "../../../hooks/photos/usePhotoUri";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { ZoomablePhoto, type ZoomHandle } from "./ZoomablePhoto";

interface PhotoStageProps {
  photo: ViewablePhoto;
  label: string;
  quarterTurns: number;
  onSwipe: (step: number) => void;
  zoomRef: Ref<ZoomHandle>;
}

/** Shows the thumbnail at once, and the full photo over it when that has loaded. */
export function PhotoStage({ photo, zoomRef, ...zoomProps }: PhotoStageProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: uri, error, isFetching, refetch } = usePhotoUri(photo, "full");
  const [frame, setFrame] = useState({ width: 0, height: 0 });

  const loadingStatus = (
    <Row gap="md" style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="caption">{t("photos.viewer.loading")}</Text>
    </Row>
  );
  const errorStatus = (
    <Notice
      isAlert
      icon={isOnline ? "alert-circle-outline" : "cloud-offline-outline"}
      tone={isOnline ? "danger" : "accent"}
      message={isOnline ? t(`errors.${getErrorCode(error)}`) : t("photos.viewer.offline")}
      action={{ label: t("common.retry"), onPress: () => void refetch() }}
    />
  );

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
    >
      <ZoomablePhoto
        key={`${photo.id}:${zoomProps.quarterTurns}`}
        {...zoomProps}
        ref={zoomRef}
        photoSize={photo}
        frame={frame}
      >
        <View style={styles.placeholder}>
          <Icon name="image-outline" size={56} tone="tertiary" />
        </View>
        <PhotoThumbnail photo={photo} />
        {uri ? <PhotoImage isZoomable uri={uri} /> : null}
      </ZoomablePhoto>
      {!uri && <View style={styles.status}>{isFetching ? loadingStatus : errorStatus}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end" },
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
  },
  status: { margin: spacing.screen, borderRadius: radii.input, backgroundColor: colors.sheet },
  loading: { padding: spacing.md },
});
