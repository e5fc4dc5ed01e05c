import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../api/errors";
import { SkeletonCards, StateMessage, type IllustrationShape } from "../design-system";
import { useIsOnline } from "../hooks/useIsOnline";

interface QueryPlaceholderProps {
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
  shape: IllustrationShape;
  skeleton?: ReactElement;
}

/** Render it while a query has no data: it shows the loading, offline or error state. */
export function QueryPlaceholder({
  query,
  shape,
  skeleton = <SkeletonCards />,
}: QueryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = { label: t("common.retry"), onPress: () => void query.refetch() };
  if (!isOnline) {
    return (
      <StateMessage
        shape={shape}
        icon="cloud-offline"
        title={t("common.offline.title")}
        message={t("common.offline.message")}
        action={action}
      />
    );
  }
  if (!query.error || query.isFetching) return skeleton;
  return (
    <StateMessage
      shape={shape}
      icon="refresh"
      title={t("common.loadFailed")}
      message={t(`errors.${getErrorCode(query.error)}`)}
      action={action}
    />
  );
}
