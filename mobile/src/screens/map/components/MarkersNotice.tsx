import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RetryNotice } from "../../../components/RetryNotice";
import { Notice } from "../../../design-system";
import type { MarkersQuery } from "../../../hooks/map/useMarkers";

interface MarkersNoticeProps {
  query: MarkersQuery;
  /** Undefined when no filter is set. */
  onClearFilters: (() => void) | undefined;
}

/** Says why the map has no pin. */
export function MarkersNotice({ query, onClearFilters }: MarkersNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (!query.data && query.isError && !query.isFetching) {
    return <RetryNotice error={query.error} onRetry={query.refetch} />;
  }
  if (!query.data)
    return <Notice icon="hourglass-outline" tone="info" message={t("map.loading")} />;
  if (!onClearFilters)
    return <Notice icon="time-outline" tone="info" message={t("map.empty.message")} />;
  return (
    <Notice
      isAlert
      icon="funnel-outline"
      tone="info"
      message={t("map.noResult.title")}
      action={{ label: t("map.noResult.action"), onPress: onClearFilters }}
    />
  );
}
