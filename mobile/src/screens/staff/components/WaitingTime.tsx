import { differenceInHours } from "date-fns/differenceInHours";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconLabel } from "../../../design-system";
import { formatWaitingTime } from "../requestLabels";

const LONG_WAIT_HOURS = 48;

export function WaitingTime({ since, now }: { since: string; now: number }): ReactElement {
  const { t } = useTranslation();
  const isLongWait = differenceInHours(now, since) >= LONG_WAIT_HOURS;
  return (
    <IconLabel
      icon={isLongWait ? "time" : "time-outline"}
      tone={isLongWait ? "warning" : "secondary"}
      label={formatWaitingTime(t, since, now)}
    />
  );
}
