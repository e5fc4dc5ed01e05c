import { z } from "zod";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";

/** The API's fields, with an empty string for a missing contact. It checks the stored shape; the server checks the values. */
export const offerFormValuesSchema = z.object({
  type: z.enum(ENUM_VALUES.OpportunityType),
  organiser: z.string(),
  titleFr: z.string(),
  titleEn: z.string(),
  descriptionFr: z.string(),
  descriptionEn: z.string(),
  requirementsFr: z.string(),
  requirementsEn: z.string(),
  howToApplyFr: z.string(),
  howToApplyEn: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  region: z.enum(ENUM_VALUES.Region).nullable(),
  town: z.string(),
  deadline: z.string().nullable(),
  minEducation: z.enum(ENUM_VALUES.EducationLevel).nullable(),
  sectors: z.array(z.string()),
  skills: z.array(z.string()),
  contactPhone: z.string(),
  contactEmail: z.string(),
  contactUrl: z.string(),
});
export type OfferFormValues = z.infer<typeof offerFormValuesSchema>;
export type OfferFieldName = keyof OfferFormValues;

type OfferFields = Required<Omit<Schemas["UpdateOpportunityBody"], "version">>;

export const EMPTY_FORM_VALUES: OfferFormValues = {
  type: "job",
  organiser: "",
  titleFr: "",
  titleEn: "",
  descriptionFr: "",
  descriptionEn: "",
  requirementsFr: "",
  requirementsEn: "",
  howToApplyFr: "",
  howToApplyEn: "",
  address: "",
  lat: null,
  lng: null,
  region: null,
  town: "",
  deadline: null,
  minEducation: null,
  sectors: [],
  skills: [],
  contactPhone: "",
  contactEmail: "",
  contactUrl: "",
};

export const OFFER_FIELD_NAMES = Object.keys(EMPTY_FORM_VALUES) as OfferFieldName[];

export function convertToFormValues(offer: Schemas["ManagedOpportunity"]): OfferFormValues {
  const { id, status, version, createdBy, createdAt, updatedAt, ...fields } = offer;
  return {
    ...fields,
    contactPhone: fields.contactPhone ?? "",
    contactEmail: fields.contactEmail ?? "",
    contactUrl: fields.contactUrl ?? "",
  };
}

/** Adverts usually give a link without its scheme: "www.example.cm". With a scheme, an e-mail address would be a valid link. */
function addMissingScheme(url: string): string {
  const isEmailAddress = /^[^/]*@/.test(url);
  return url === "" || isEmailAddress || /^https?:/i.test(url) ? url : `https://${url}`;
}

/** Text copied from a PDF or a message can have line breaks. */
function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** An address copied from a sentence can include the punctuation that follows it. */
function trimPunctuation(address: string): string {
  return address.trim().replace(/[\s.,;]+$/, "");
}

export function convertToOfferFields(values: OfferFormValues): OfferFields {
  return {
    ...values,
    organiser: collapseWhitespace(values.organiser),
    titleFr: collapseWhitespace(values.titleFr),
    titleEn: collapseWhitespace(values.titleEn),
    address: collapseWhitespace(values.address),
    contactPhone: values.contactPhone.trim() || null,
    contactEmail: trimPunctuation(values.contactEmail).replace(/^mailto:/i, "") || null,
    contactUrl: addMissingScheme(trimPunctuation(values.contactUrl)) || null,
  };
}
