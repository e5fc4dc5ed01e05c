import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Column, Text } from "../../design-system";
import {
  usePendingUploadCount,
  useRequestPhotos,
  type PhotoItem,
} from "../../hooks/photos/useRequestPhotos";
import { useIsOnline } from "../../hooks/useIsOnline";
import { PhotoGrid } from "./PhotoGrid";
import { PhotoWriteNotice } from "./PhotoWriteNotice";

function PendingUploadStatus({ requestId }: { requestId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = usePendingUploadCount(requestId);
  if (count === 0) return null;

  const status = t("photos.waiting", { count });
  return (
    <Text variant="caption" tone="secondary" aria-live="polite">
      {isOnline ? `${status}. ${t("photos.keepAppOpen")}` : status}
    </Text>
  );
}

/** `number` is counted from 1. */
function PhotoItemNotice({
  item,
  number,
}: {
  item: PhotoItem;
  number: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (item.upload) {
    return (
      <PhotoWriteNotice
        write={item.upload}
        message={t("photos.notSent", { number })}
        discardLabel={t("photos.removal.confirm")}
      />
    );
  }
  if (item.deletion) {
    return (
      <PhotoWriteNotice
        write={item.deletion}
        message={t("photos.notRemoved", { number })}
        discardLabel={t("photos.removal.cancel")}
      />
    );
  }
  return null;
}

interface RequestPhotosProps {
  requestId: string;
  /** The photos that the server has; empty while the request itself is queued. */
  photos: Schemas["Photo"][];
  isEditable: boolean;
}

/** Needs a parent with a width of its own, which the tiles share. */
export function RequestPhotos({
  requestId,
  photos,
  isEditable,
}: RequestPhotosProps): ReactElement | null {
  const items = useRequestPhotos(requestId, photos);
  if (items.length === 0 && !isEditable) return null;

  return (
    <Column gap="sm">
      <PhotoGrid target={{ kind: "request", requestId }} items={items} isEditable={isEditable} />
      <PendingUploadStatus requestId={requestId} />
      {items.map((item, index) => (
        <PhotoItemNotice key={item.photo.id} item={item} number={index + 1} />
      ))}
    </Column>
  );
}
