import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../design-system";
import { useIsOnline } from "../hooks/useIsOnline";
import { useIsReadOnly } from "../hooks/user/useCurrentUser";
import { useUnsentWrites } from "../hooks/useUnsentWrites";
import { useFormatters } from "../i18n/useFormatters";
import { ReadOnlyNotice } from "./ReadOnlyNotice";
import { UnsentWritesNotice } from "./sync/UnsentWritesNotice";

interface StatusNoticesProps {
  /** The `dataUpdatedAt` of the screen's main query. */
  updatedAt?: number;
}

/** The offline, read-only and unsent-writes notices. Every signed-in screen renders it in its header. */
export function StatusNotices({ updatedAt }: StatusNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const unsentWrites = useUnsentWrites();
  const offlineMessage = updatedAt
    ? t("common.offline.noticeWithTime", { time: formatDayAndTime(updatedAt) })
    : t("common.offline.notice");
  return (
    <>
      {!isOnline && <Notice icon="cloud-offline-outline" tone="accent" message={offlineMessage} />}
      {isReadOnly && <ReadOnlyNotice />}
      {unsentWrites.length > 0 && <UnsentWritesNotice writes={unsentWrites} />}
    </>
  );
}
