import { addYears } from "date-fns/addYears";
import { set } from "date-fns/set";
import { startOfDay } from "date-fns/startOfDay";
import { startOfTomorrow } from "date-fns/startOfTomorrow";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "../../../components/DateField";
import { Column, IconButton, Row } from "../../../design-system";

const DEFAULT_HOUR = 9;
/** UTC+1 all year, as `getTimezoneOffset` reports it. */
const CAMEROON_OFFSET_MINUTES = -60;

function combineDayAndTime(day: Date, time: Date): Date {
  return set(startOfDay(day), { hours: time.getHours(), minutes: time.getMinutes() });
}

interface InterviewDateFieldsProps {
  value: Date | null;
  onChange: (value: Date | null) => void;
}

/** The time field appears once a day is chosen. */
export function InterviewDateFields({ value, onChange }: InterviewDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const initialValue = value ?? set(startOfTomorrow(), { hours: DEFAULT_HOUR });
  const isOnCameroonTime = initialValue.getTimezoneOffset() === CAMEROON_OFFSET_MINUTES;
  return (
    <>
      <Row gap="sm" align="flex-end">
        <Column fill>
          <DateField
            mode="date"
            label={t("tracker.interview.date")}
            value={value}
            defaultValue={initialValue}
            minimumDate={addYears(initialValue, -1)}
            maximumDate={addYears(initialValue, 1)}
            onChange={(day) => onChange(combineDayAndTime(day, initialValue))}
          />
        </Column>
        {value && (
          <IconButton
            variant="square"
            icon="backspace-outline"
            tone="secondary"
            label={t("tracker.interview.clearDate")}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {value && (
        <DateField
          mode="time"
          label={t("tracker.interview.time")}
          hint={isOnCameroonTime ? undefined : t("tracker.interview.phoneTimeHint")}
          value={value}
          defaultValue={value}
          onChange={(time) => onChange(combineDayAndTime(value, time))}
        />
      )}
    </>
  );
}
