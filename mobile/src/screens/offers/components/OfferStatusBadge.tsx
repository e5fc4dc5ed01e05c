import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Badge } from "../../../design-system";

const APPEARANCES = {
  draft: { tone: "secondary", icon: "create" },
  open: { tone: "success", icon: "checkmark-circle" },
  closed: { tone: "danger", icon: "lock-closed" },
} as const;

export function OfferStatusBadge({
  status,
}: {
  status: Schemas["OpportunityStatus"];
}): ReactElement {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[status]} label={t(`offers.status.${status}`)} />;
}
