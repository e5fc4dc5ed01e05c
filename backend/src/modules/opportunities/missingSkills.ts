import type { OpportunityRow } from "../../db/tables/opportunities.ts";
import { getSkillKey, type ScoringProfile } from "../matching/matchScore.ts";
import { rankOpportunities } from "../matching/ranking.ts";
import type { IndexedOpportunity } from "./indexedOpportunity.ts";
import type { MissingSkill } from "./schemas.ts";

const MAX_TRAININGS_PER_SKILL = 2;

/** Returns the skills of `opportunity` that `profile` lacks, each with the best-ranked other trainings that teach it. */
export function listMissingSkills(
  profile: ScoringProfile,
  opportunity: Pick<OpportunityRow, "id" | "skills">,
  trainingsBySkillKey: ReadonlyMap<string, IndexedOpportunity[]>,
): MissingSkill[] {
  return opportunity.skills
    .filter((skill) => !profile.skillKeys.has(getSkillKey(skill)))
    .map((skill) => {
      const otherTrainings = (trainingsBySkillKey.get(getSkillKey(skill)) ?? []).filter(
        (training) => training.id !== opportunity.id,
      );
      const trainings = rankOpportunities(profile, otherTrainings, MAX_TRAININGS_PER_SKILL).map(
        ({ id, titleFr, titleEn, region, town }) => ({ id, titleFr, titleEn, region, town }),
      );
      return { skill, trainings };
    });
}
