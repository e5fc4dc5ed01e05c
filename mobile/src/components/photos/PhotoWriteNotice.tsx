import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../design-system";
import { isWaitingForRequest } from "../../hooks/photos/usePhotoEditor";
import { useSession } from "../../hooks/useSession";
import type { QueuedWrite } from "../../offline/queuedWrite";

interface PhotoWriteNoticeProps {
  write: QueuedWrite;
  /** What did not happen; the reason for a refusal is appended. */
  message: string;
}

/** Offers to retry a failed write or to discard a refused one. A write refused with its request is the request's to explain. */
export function PhotoWriteNotice({ write, message }: PhotoWriteNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { queue } = useSession();
  if (write.status === "pending" || isWaitingForRequest(write, queue.getWrites())) return null;

  const isRefused = write.status === "refused";
  const reason =
    write.errorCode === "invalid_transition"
      ? t("photos.requestNotOpen")
      : t(`errors.${write.errorCode ?? "internal_error"}`);
  return (
    <Notice
      isAlert
      icon="alert-circle-outline"
      tone="danger"
      message={isRefused ? `${message} ${reason}` : message}
      action={
        isRefused
          ? { label: t("photos.discard"), onPress: () => void queue.discardWrite(write.id) }
          : { label: t("common.retry"), onPress: () => void queue.retryWrite(write.id) }
      }
    />
  );
}
