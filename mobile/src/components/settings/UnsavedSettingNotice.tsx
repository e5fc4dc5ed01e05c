import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../design-system";
import { useSession } from "../../hooks/useSession";
import type { QueuedWrite } from "../../offline/queuedWrite";

/** Offers to retry a failed settings write, or to dismiss a refused one. */
export function UnsavedSettingNotice({ write }: { write: QueuedWrite }): ReactElement | null {
  const { t } = useTranslation();
  const { queue } = useSession();
  if (write.status === "pending") return null;
  const action =
    write.status === "failed"
      ? { label: t("common.retry"), onPress: () => void queue.retryWrite(write.id) }
      : { label: t("common.close"), onPress: () => void queue.discardWrite(write.id) };
  const reason = t(`errors.${write.errorCode ?? "internal_error"}`);
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      message={t("settings.unsavedChange", { reason })}
      action={action}
    />
  );
}
