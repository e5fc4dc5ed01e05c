import type { AppContext } from "../../context.ts";
import type { ACCESSED_RESOURCES } from "../../db/tables/accessLog.ts";
import type { SupportRequestRow } from "../../db/tables/requests.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { insertAccessLogEntries } from "../accessLog/repository.ts";
import { findProfilePhotoId, listRequestPhotos } from "../photos/repository.ts";
import { presentPhoto } from "../photos/schemas.ts";
import { findProfile } from "../profiles/repository.ts";
import { listRecentResults } from "../questionnaires/service.ts";
import { getReadableRequest } from "./access.ts";
import { findEvents } from "./repository.ts";
import type { RequestBeneficiary, RequestDetail, RequestSummary } from "./schemas.ts";
import { summariseRequests } from "./summaries.ts";

type AccessedResource = (typeof ACCESSED_RESOURCES)[number];

/** Does nothing for the owner's own read, or once the owner is erased. */
export async function recordStaffRead(
  { database, clock }: AppContext,
  reader: UserRow,
  request: SupportRequestRow,
  resources: AccessedResource[],
): Promise<void> {
  if (reader.role === "beneficiary" || !request.userId) return;
  const entry = {
    beneficiaryId: request.userId,
    staffId: reader.id,
    requestId: request.id,
    at: clock.now(),
  };
  await insertAccessLogEntries(
    database,
    resources.map((resource) => ({ ...entry, resource })),
  );
}

async function loadBeneficiary(
  { database }: AppContext,
  summary: NonNullable<RequestSummary["beneficiary"]>,
): Promise<RequestBeneficiary> {
  const [profile, photoId] = await Promise.all([
    findProfile(database, summary.id),
    findProfilePhotoId(database, summary.id),
  ]);
  return {
    ...summary,
    category: profile?.category ?? null,
    gender: profile?.gender ?? null,
    birthYear: profile?.birthYear ?? null,
    educationLevel: profile?.educationLevel ?? null,
    experienceYears: profile?.experienceYears ?? null,
    sectors: profile?.sectors ?? [],
    skills: profile?.skills ?? [],
    photoId,
  };
}

export async function getRequestDetail(
  context: AppContext,
  reader: UserRow,
  requestId: string,
): Promise<RequestDetail> {
  const { database } = context;
  const request = await getReadableRequest(database, reader, requestId);
  const [summary] = await summariseRequests(database, reader, [request]);
  if (!summary) throw new Error("summariseRequests returned no summary for one request.");

  const [events, photos, beneficiary, questionnaireResults] = await Promise.all([
    findEvents(database, requestId),
    listRequestPhotos(database, requestId),
    summary.beneficiary && loadBeneficiary(context, summary.beneficiary),
    reader.role === "advisor" && request.userId
      ? listRecentResults(context, request.userId, 1)
      : null,
  ]);

  const resources: AccessedResource[] = ["request", "profile"];
  if (questionnaireResults?.length) resources.push("questionnaire_results");
  await recordStaffRead(context, reader, request, resources);

  const { contactPhone, notifyOnReply } = request;
  return {
    ...summary,
    contactPhone,
    notifyOnReply,
    events,
    photos: photos.map(presentPhoto),
    beneficiary,
    questionnaireResults,
  };
}
