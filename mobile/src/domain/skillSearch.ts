import { LIMITS } from "../api/constants";
import type { Schemas } from "../api/types";
import { normaliseSearchText } from "./searchText";
import { hasValidLength } from "./text";

const MAX_RESULT_COUNT = 8;
const MAX_SUGGESTION_COUNT = 8;

/** One entry for each id, label and alias, in both languages. */
type SkillIndex = { skillId: string; searchKey: string }[];

/** Spaces are removed too, so that "callbox", "call box" and "call-box" are equal. */
function getSearchKey(text: string): string {
  return normaliseSearchText(text).replaceAll(" ", "");
}

export function buildSkillIndex(skills: Schemas["Skill"][]): SkillIndex {
  return skills.flatMap(({ id, labelFr, labelEn, aliases }) =>
    [id, labelFr, labelEn, ...aliases].map((name) => ({
      skillId: id,
      searchKey: getSearchKey(name),
    })),
  );
}

/** Returns skill ids: exact matches, then prefix matches, then names that contain every word of `query`. */
export function searchSkills(index: SkillIndex, query: string): string[] {
  const queryKey = getSearchKey(query);
  if (queryKey === "") return [];
  const words = normaliseSearchText(query).split(" ");
  const matches = [
    ...index.filter(({ searchKey }) => searchKey === queryKey),
    ...index.filter(({ searchKey }) => searchKey.startsWith(queryKey)),
    ...index.filter(({ searchKey }) => words.every((word) => searchKey.includes(word))),
  ];
  return [...new Set(matches.map(({ skillId }) => skillId))].slice(0, MAX_RESULT_COUNT);
}

/** True when `text` has a valid length and names neither a catalog skill nor one of `selectedSkills`. */
export function isNewCustomSkill(
  index: SkillIndex,
  text: string,
  selectedSkills: string[],
): boolean {
  const textKey = getSearchKey(text);
  return (
    textKey !== "" &&
    hasValidLength(text, LIMITS.customSkill) &&
    !index.some(({ searchKey }) => searchKey === textKey) &&
    !selectedSkills.some((skill) => getSearchKey(skill) === textKey)
  );
}

/** Takes unselected skills from each of `sectorIds` in turn, or from every sector when that is empty. */
export function suggestSkills(
  catalog: Schemas["Catalog"],
  sectorIds: string[],
  selectedSkills: string[],
): string[] {
  const sourceSectorIds = sectorIds.length > 0 ? sectorIds : catalog.sectors.map(({ id }) => id);
  return sourceSectorIds
    .flatMap((sectorId, sectorIndex) =>
      catalog.skills
        .filter((skill) => skill.sectorId === sectorId)
        .map(({ id }, skillIndex) => ({ id, skillIndex, sectorIndex })),
    )
    .sort(
      (first, second) =>
        first.skillIndex - second.skillIndex || first.sectorIndex - second.sectorIndex,
    )
    .map(({ id }) => id)
    .filter((id) => !selectedSkills.includes(id))
    .slice(0, MAX_SUGGESTION_COUNT);
}
