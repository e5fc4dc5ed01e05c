import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../design-system";
import { isWaitingForRequest } from "../../hooks/photos/writes";
import { useSession } from "../../hooks/useSession";
import type { QueuedWrite } from "../../offline/queuedWrite";

interface PhotoWriteNoticeProps {
  write: QueuedWrite;
  /** What did not happen; the reason for a refusal is appended. */
  message: string;
  discardLabel: string;
}

/** Offers to retry a write that can still succeed, and otherwise to discard it. A write refused with its request is the request's to explain. */
export function PhotoWriteNotice({
  write,
  message,
  discardLabel,
}: PhotoWriteNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { queue } = useSession();
  if (write.status === "pending" || isWaitingForRequest(write, queue.getWrites())) return null;

  const isRefused = write.status === "refused";
  // After `photo_limit`, removing another photo frees a slot.
  const canRetry = !isRefused || write.errorCode === "photo_limit";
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
        canRetry
          ? { label: t("common.retry"), onPress: () => void queue.retryWrite(write.id) }
          : { label: discardLabel, onPress: () => void queue.discardWrite(write.id) }
      }
    />
  );
}
