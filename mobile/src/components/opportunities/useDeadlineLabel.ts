import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import type { Tone } from "../../design-system";
import { countDaysUntil } from "../../domain/deadline";
import { useToday } from "../../hooks/opportunities/useToday";
import { useFormatters } from "../../i18n/useFormatters";

const URGENT_DAY_COUNT = 7;

/** Returns null for an opportunity that was closed before its deadline. */
export function useDeadlineLabel({
  deadline,
  status,
}: {
  deadline: string | null;
  status: Schemas["OpportunityStatus"];
}): { label: string; tone: Tone } | null {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  if (deadline && countDaysUntil(deadline, today) < 0)
    return { label: t("opportunityCard.ended", { date: formatDay(deadline) }), tone: "secondary" };
  if (status === "closed") return null;
  if (!deadline) return { label: t("opportunityCard.noDeadline"), tone: "secondary" };

  const dayCount = countDaysUntil(deadline, today);
  if (dayCount === 0) return { label: t("opportunityCard.lastDay"), tone: "warning" };
  if (dayCount <= URGENT_DAY_COUNT)
    return { label: t("opportunityCard.daysLeft", { count: dayCount }), tone: "warning" };
  return { label: t("opportunityCard.until", { date: formatDay(deadline) }), tone: "secondary" };
}
