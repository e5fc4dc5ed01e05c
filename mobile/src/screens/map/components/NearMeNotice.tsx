import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../design-system";
import type { NearMe } from "../../../hooks/map/useNearMe";

/** Says why the distance sort is not available. */
export function NearMeNotice({ nearMe }: { nearMe: NearMe }): ReactElement | null {
  const { t } = useTranslation();
  const { status } = nearMe.state;
  if (status === "idle" || status === "locating" || status === "found") return null;

  const retryAction = { label: t("common.retry"), onPress: nearMe.locateUser };
  const actions = {
    denied: { label: t("common.openSettings"), onPress: nearMe.openSettings },
    disabled: retryAction,
    unavailable: retryAction,
    abroad: undefined,
  };
  return (
    <Notice
      isAlert
      icon="navigate-outline"
      tone="warning"
      message={t(`map.nearMe.${status}`)}
      action={actions[status]}
    />
  );
}
