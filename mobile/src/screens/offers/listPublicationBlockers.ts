import { countDaysUntil } from "../../domain/deadline";
import type { OfferFieldName, OfferFormValues } from "./formValues";
import { getFieldName } from "./textLanguage";

const REQUIRED_FIELD_NAMES = ["organiser", "region", "town", "lat", "lng"] as const;
const REQUIRED_TEXT_GROUPS = ["title", "description", "howToApply"] as const;

function isEmpty(value: string | number | null): boolean {
  return value === null || String(value).trim() === "";
}

/** As the server does, reports a text that is missing in both languages on its French field. */
function listMissingFields(values: OfferFormValues): OfferFieldName[] {
  const missingTextGroups = REQUIRED_TEXT_GROUPS.filter(
    (group) =>
      isEmpty(values[getFieldName(group, "fr")]) && isEmpty(values[getFieldName(group, "en")]),
  );
  return [
    ...REQUIRED_FIELD_NAMES.filter((name) => isEmpty(values[name])),
    ...missingTextGroups.map((group) => getFieldName(group, "fr")),
  ];
}

/**
 * The server checks for completeness only once every format is valid. These fields are added to
 * its refusal, so that one attempt shows all errors. They never block a request.
 */
export function listPublicationBlockers(values: OfferFormValues): OfferFieldName[] {
  const isDeadlinePast = values.deadline !== null && countDaysUntil(values.deadline) < 0;
  const missingFields = listMissingFields(values);
  return isDeadlinePast ? [...missingFields, "deadline"] : missingFields;
}
