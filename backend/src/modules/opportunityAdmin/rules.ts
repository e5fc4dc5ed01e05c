import type { OpportunityStatus } from "../../domain/enums.ts";
import { findRegionsNear } from "../geocoding/regions.ts";
import type { OpportunityFields } from "./schemas.ts";

/** Returns the reason for each field that keeps an opportunity from having `status`. */
export function findFieldErrors(
  fields: OpportunityFields,
  status: OpportunityStatus,
  today: string,
): Record<string, string> {
  const errors: Record<string, string> = {};
  const { lat, lng } = fields;
  if (!fields.titleFr && !fields.titleEn) errors.titleFr = "titleFr or titleEn is required";
  if (lat !== null && lng !== null && findRegionsNear({ lat, lng }).length === 0)
    errors.lat = "lat and lng must be in Cameroon";
  if (status === "draft") return errors;

  // Beneficiaries can still read a closed opportunity, so it must stay complete.
  for (const name of ["organiser", "region", "town", "lat", "lng"] as const) {
    if (!fields[name]) errors[name] = "is required";
  }
  if (!fields.descriptionFr && !fields.descriptionEn)
    errors.descriptionFr = "descriptionFr or descriptionEn is required";
  if (!fields.howToApplyFr && !fields.howToApplyEn)
    errors.howToApplyFr = "howToApplyFr or howToApplyEn is required";
  if (status === "open" && fields.deadline !== null && fields.deadline < today)
    errors.deadline = `must be ${today} or later`;
  return errors;
}
