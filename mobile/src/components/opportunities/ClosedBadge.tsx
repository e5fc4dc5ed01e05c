import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../design-system";

export function ClosedBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge icon="lock-closed" tone="danger" label={t("opportunityCard.closed")} />;
}
