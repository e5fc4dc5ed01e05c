import { sendRequest } from "./client";
import type { operations } from "./schema";
import type { Schemas } from "./types";

const BASE_URL = "/coordinator/opportunities";

type ManagedOpportunity = Schemas["ManagedOpportunity"];

export function listOffers(
  params: operations["listManagedOpportunities"]["parameters"]["query"],
): Promise<Schemas["ManagedOpportunityPage"]> {
  return sendRequest({ url: BASE_URL, params });
}

export function getOffer(id: string): Promise<ManagedOpportunity> {
  return sendRequest({ url: `${BASE_URL}/${id}` });
}

export function createOffer(data: Schemas["CreateOpportunityBody"]): Promise<ManagedOpportunity> {
  return sendRequest({ method: "post", url: BASE_URL, data });
}

export function updateOffer(
  id: string,
  data: Schemas["UpdateOpportunityBody"],
): Promise<ManagedOpportunity> {
  return sendRequest({ method: "put", url: `${BASE_URL}/${id}`, data });
}

export function publishOffer(id: string): Promise<ManagedOpportunity> {
  return sendRequest({ method: "post", url: `${BASE_URL}/${id}/publish` });
}

export function closeOffer(id: string): Promise<ManagedOpportunity> {
  return sendRequest({ method: "post", url: `${BASE_URL}/${id}/close` });
}

export function deleteOfferDraft(id: string): Promise<void> {
  return sendRequest({ method: "delete", url: `${BASE_URL}/${id}` });
}
