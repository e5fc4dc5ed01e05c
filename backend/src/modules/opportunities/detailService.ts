import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { getToday } from "../../domain/calendar.ts";
import { ApiError } from "../../http/errors.ts";
import { loadScoringProfile } from "../matching/loadScoringProfile.ts";
import { presentPublishedCard } from "./cards.ts";
import { listMissingSkills } from "./missingSkills.ts";
import { listReadableOpportunities } from "./repository.ts";
import type { OpportunityDetail } from "./schemas.ts";
import { getPublishedLocation } from "./status.ts";

/** Omits each id that does not exist or that `user` may not read. */
export async function listOpportunityDetails(
  context: AppContext,
  user: UserRow,
  ids: string[],
): Promise<OpportunityDetail[]> {
  const today = getToday(context.clock);
  const [rows, profile, { trainingsBySkillKey }] = await Promise.all([
    listReadableOpportunities(context.database, user.id, ids, today),
    loadScoringProfile(context, user),
    context.opportunityIndex.getContent(),
  ]);
  return rows.map((row) => ({
    ...presentPublishedCard(profile, row, today),
    ...getPublishedLocation(row),
    descriptionFr: row.descriptionFr,
    descriptionEn: row.descriptionEn,
    requirementsFr: row.requirementsFr,
    requirementsEn: row.requirementsEn,
    howToApplyFr: row.howToApplyFr,
    howToApplyEn: row.howToApplyEn,
    sectors: row.sectors,
    skills: row.skills,
    minEducation: row.minEducation,
    address: row.address,
    contactPhone: row.contactPhone,
    contactEmail: row.contactEmail,
    contactUrl: row.contactUrl,
    missingSkills: profile ? listMissingSkills(profile, row, trainingsBySkillKey) : [],
  }));
}

export async function getOpportunityDetail(
  context: AppContext,
  user: UserRow,
  id: string,
): Promise<OpportunityDetail> {
  const [detail] = await listOpportunityDetails(context, user, [id]);
  if (!detail) throw new ApiError("not_found", "No readable opportunity has this id.");
  return detail;
}
