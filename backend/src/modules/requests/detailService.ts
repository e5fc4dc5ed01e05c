import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { recordStaffReads, type AccessedResource } from "../accessLog/recordingService.ts";
import { findProfilePhotoId, listRequestPhotos } from "../photos/repository.ts";
import { presentPhoto } from "../photos/schemas.ts";
import { findProfile } from "../profiles/repository.ts";
import { listRecentResults } from "../questionnaires/service.ts";
import { getReadableRequest } from "./access.ts";
import { findEvents } from "./eventRepository.ts";
import type { RequestBeneficiary, RequestDetail, RequestSummary } from "./schemas.ts";
import { summariseRequests } from "./summaries.ts";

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
  await recordStaffReads(context, reader, [request], resources);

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
