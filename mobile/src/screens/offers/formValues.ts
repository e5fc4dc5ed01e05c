import type { Schemas } from "../../api/types";

type OfferFields = Required<Omit<Schemas["UpdateOpportunityBody"], "version">>;
type ContactFieldName = "contactPhone" | "contactEmail" | "contactUrl";

/** The API's fields, with an empty string for a missing contact. */
export type OfferFormValues = Omit<OfferFields, ContactFieldName> &
  Record<ContactFieldName, string>;
export type OfferFieldName = keyof OfferFormValues;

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

/** Adverts usually give a link without its scheme: "www.example.cm". */
function addMissingScheme(url: string): string {
  return url === "" || url.includes("://") ? url : `https://${url}`;
}

export function convertToOfferFields(values: OfferFormValues): OfferFields {
  return {
    ...values,
    contactPhone: values.contactPhone.trim() || null,
    contactEmail: values.contactEmail.trim() || null,
    contactUrl: addMissingScheme(values.contactUrl.trim()) || null,
  };
}
