import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { i18n, type Language } from ".";
import type { Schemas } from "../api/types";

/** A string is an ISO 8601 timestamp, or a YYYY-MM-DD date that shows unchanged in every time zone. */
type DateInput = Date | number | string;

interface Formatters {
  language: Language;
  /** Returns the text in the current language, or the other one when that is empty. */
  pickText: (frenchText: string, englishText: string) => string;
  /** "Douala, Littoral" */
  formatLocation: (location: { town: string | null; region: Schemas["Region"] | null }) => string;
  /** `pattern` is a date-fns format string. */
  formatDate: (date: DateInput, pattern: string) => string;
  /** "28 Feb" or "28 February", with the year when it is not the current one. */
  formatDay: (date: DateInput, monthStyle?: "short" | "long") => string;
  /** "Today", "Yesterday", or as `formatDay`. */
  formatRelativeDay: (date: DateInput, monthStyle?: "short" | "long") => string;
  /** "09:30" */
  formatTime: (date: DateInput) => string;
  /** "at 09:30" for today, otherwise "on 28 Feb at 09:30". */
  formatDayAndTime: (date: DateInput) => string;
}

function parseDate(date: DateInput): Date | number {
  return typeof date === "string" ? parseISO(date) : date;
}

/** Before a month name, the French `do` token gives "1er" for day 1 and a plain number otherwise. */
function addFrenchOrdinal(pattern: string): string {
  return pattern.replace("d MMM", "do MMM");
}

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const formatDate: Formatters["formatDate"] = (date, pattern) =>
    language === "fr"
      ? format(parseDate(date), addFrenchOrdinal(pattern), { locale: fr })
      : format(parseDate(date), pattern, { locale: enGB });
  const formatTime: Formatters["formatTime"] = (date) => formatDate(date, "HH:mm");
  const formatDay: Formatters["formatDay"] = (date, monthStyle = "short") => {
    const pattern = monthStyle === "short" ? "d MMM" : "d MMMM";
    return formatDate(date, isThisYear(parseDate(date)) ? pattern : `${pattern} yyyy`);
  };

  return {
    language,
    formatDate,
    formatTime,
    formatDay,
    pickText: (frenchText, englishText) =>
      language === "fr" ? frenchText || englishText : englishText || frenchText,
    formatLocation: ({ town, region }) =>
      [town, region && t(`enums.region.${region}`)].filter(Boolean).join(", "),
    formatRelativeDay(date, monthStyle) {
      if (isToday(parseDate(date))) return t("common.today");
      return isYesterday(parseDate(date)) ? t("common.yesterday") : formatDay(date, monthStyle);
    },
    formatDayAndTime(date) {
      const time = formatTime(date);
      return isToday(parseDate(date))
        ? t("common.atTime", { time })
        : t("common.onDayAtTime", { day: formatDay(date), time });
    },
  };
}

const FORMATTERS = { fr: createFormatters("fr"), en: createFormatters("en") };

export function useFormatters(): Formatters {
  return useTranslation().i18n.language === "en" ? FORMATTERS.en : FORMATTERS.fr;
}
