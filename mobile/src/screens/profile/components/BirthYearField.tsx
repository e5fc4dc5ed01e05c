import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../api/constants";
import { DateField } from "../../../components/DateField";
import { getCurrentYear } from "../../../domain/profileForm";

/** The picker opens at this age, to shorten the scroll. */
const INITIAL_AGE = 28;

interface BirthYearFieldProps {
  value: number | null;
  onChange: (year: number) => void;
  error: string | undefined;
}

/** 1 July, which no time zone conversion moves to another year. */
function getMidYearDate(year: number): Date {
  return new Date(year, 6, 1);
}

export function BirthYearField({ value, onChange, error }: BirthYearFieldProps): ReactElement {
  const { t } = useTranslation();
  const currentYear = getCurrentYear();
  return (
    <DateField
      mode="year"
      label={t("profile.identity.birthYear")}
      hint={t("profile.identity.birthYearHint")}
      value={value === null ? null : getMidYearDate(value)}
      defaultValue={getMidYearDate(currentYear - INITIAL_AGE)}
      minimumDate={new Date(LIMITS.minBirthYear, 0, 1, 12)}
      maximumDate={new Date(currentYear - LIMITS.minAge, 11, 31, 12)}
      onChange={(date) => onChange(date.getFullYear())}
      error={error}
    />
  );
}
