import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { showToast } from "../../design-system";
import type { MarkersQuery } from "../../hooks/map/useMarkers";
import type { TabParamList } from "../../navigation/types";

/** Calls `onFocus` once for each navigation that carries a `focusedOpportunityId`. */
export function useFocusedPin(
  routeParams: TabParamList["Map"],
  query: MarkersQuery,
  onFocus: (pin: Schemas["OpportunityMarker"]) => void,
): void {
  const { t } = useTranslation();
  const focusOpportunity = useEffectEvent(async (id: string) => {
    // The opportunity may have been published after the markers were cached.
    const result = query.data?.items.some((pin) => pin.id === id)
      ? query
      : await query.refetch({ cancelRefetch: false });
    const focusedPin = result.data?.items.find((pin) => pin.id === id);
    if (focusedPin) onFocus(focusedPin);
    else if (!result.isError) showToast({ kind: "info", message: t("map.notOnMap") });
  });

  useEffect(() => {
    if (routeParams?.focusedOpportunityId) void focusOpportunity(routeParams.focusedOpportunityId);
  }, [routeParams]);
}
