import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import { Column, Text } from "../../design-system";
import { useRequestPhotos } from "../../hooks/photos/useRequestPhotos";
import { PhotoGrid } from "./PhotoGrid";
import { PhotoWriteNotice } from "./PhotoWriteNotice";

interface RequestPhotosProps {
  requestId: string;
  /** The photos that the server has; empty while the request itself is queued. */
  photos: Schemas["Photo"][];
  isEditable: boolean;
}

export function RequestPhotos({
  requestId,
  photos,
  isEditable,
}: RequestPhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const items = useRequestPhotos(requestId, photos);
  if (items.length === 0 && !isEditable) return null;

  const pendingCount = items.filter(({ upload }) => upload?.status === "pending").length;
  return (
    <Column gap="sm" style={styles.container}>
      <PhotoGrid target={{ kind: "request", requestId }} items={items} isEditable={isEditable} />
      {pendingCount > 0 && (
        <Text variant="caption" tone="secondary" aria-live="polite">
          {t("photos.waiting", { count: pendingCount })}
        </Text>
      )}
      {items.map(({ upload, deletion }, index) => {
        const write = upload ?? deletion;
        const message = t(upload ? "photos.notSent" : "photos.notRemoved", { number: index + 1 });
        return write && <PhotoWriteNotice key={write.id} write={write} message={message} />;
      })}
    </Column>
  );
}

// A message bubble is only as wide as its text.
const styles = StyleSheet.create({ container: { minWidth: 200 } });
