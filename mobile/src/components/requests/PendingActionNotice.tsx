import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../design-system";
import { changeStateWrite, recordCallWrite } from "../../hooks/requests/writes";
import { useQueuedWrites } from "../../hooks/useQueuedWrites";

/** Shown while a state change or a recorded call is queued. `StatusNotices` reports one that fails. */
export function PendingActionNotice({ requestId }: { requestId: string }): ReactElement | null {
  const { t } = useTranslation();
  const stateWrites = useQueuedWrites(changeStateWrite);
  const callWrites = useQueuedWrites(recordCallWrite);
  const isPending = [...stateWrites, ...callWrites].some(
    ({ payload, status }) => payload.requestId === requestId && status === "pending",
  );
  if (!isPending) return null;
  return <Notice icon="cloud-upload-outline" tone="info" message={t("support.queued.action")} />;
}
