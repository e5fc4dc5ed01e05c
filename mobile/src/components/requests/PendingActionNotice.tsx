import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../design-system";
import { hasPendingWrite, useRequestWrites } from "../../hooks/requests/useRequestWrites";
import { changeStateWrite, recordCallWrite } from "../../hooks/requests/writes";

/** Shown while a state change or a recorded call is queued. `StatusNotices` reports one that fails. */
export function PendingActionNotice({ requestId }: { requestId: string }): ReactElement | null {
  const { t } = useTranslation();
  const writes = useRequestWrites(requestId);
  const isStateChangePending = hasPendingWrite(writes, changeStateWrite);
  if (!isStateChangePending && !hasPendingWrite(writes, recordCallWrite)) return null;
  return (
    <Notice
      icon="cloud-upload-outline"
      tone="info"
      message={t(isStateChangePending ? "support.queued.action" : "support.queued.call")}
    />
  );
}
