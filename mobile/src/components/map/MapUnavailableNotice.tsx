import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../design-system";
import type { MapAvailability } from "../../hooks/map/useMapAvailability";

export function MapUnavailableNotice({
  availability: { status, retryLoad },
}: {
  availability: MapAvailability;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === "available") return null;
  return (
    <Notice
      icon="map-outline"
      tone="info"
      message={t(`map.unavailable.${status}`)}
      action={status === "failed" ? { label: t("common.retry"), onPress: retryLoad } : undefined}
    />
  );
}
