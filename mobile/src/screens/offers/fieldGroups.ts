import type { OfferFieldName } from "./formValues";

/** The fields that the user corrects through one input, in the order of the form. */
const FIELD_GROUPS = {
  organiser: ["organiser"],
  title: ["titleFr", "titleEn"],
  description: ["descriptionFr", "descriptionEn"],
  requirements: ["requirementsFr", "requirementsEn"],
  howToApply: ["howToApplyFr", "howToApplyEn"],
  address: ["address", "lat", "lng"],
  region: ["region"],
  town: ["town"],
  deadline: ["deadline"],
  sectors: ["sectors"],
  skills: ["skills"],
  contactPhone: ["contactPhone"],
  contactEmail: ["contactEmail"],
  contactUrl: ["contactUrl"],
} satisfies Record<string, OfferFieldName[]>;

export type FieldGroup = keyof typeof FIELD_GROUPS;

export const BILINGUAL_GROUPS = ["title", "description", "requirements", "howToApply"] as const;
export type BilingualGroup = (typeof BILINGUAL_GROUPS)[number];

export function listInvalidGroups(invalidNames: string[]): FieldGroup[] {
  const groups = Object.keys(FIELD_GROUPS) as FieldGroup[];
  return groups.filter((group) => FIELD_GROUPS[group].some((name) => invalidNames.includes(name)));
}
