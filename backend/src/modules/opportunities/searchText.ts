import { normaliseSearchText } from "../../domain/text.ts";
import { CATALOG } from "../catalog/catalog.ts";

const WORD_JOINER_PATTERN = /[\p{Pd}'’ʼ]/gu;

/**
 * Returns the distinct normalised words of `texts`, each preceded by a space.
 * A compound such as `Abong-Mbang` is included both split and joined.
 */
export function createSearchText(texts: string[]): string {
  const text = texts.join(" ");
  const words = normaliseSearchText(`${text} ${text.replace(WORD_JOINER_PATTERN, "")}`).split(" ");
  return ["", ...new Set(words)].join(" ");
}

const searchTextsBySkillId = new Map(
  CATALOG.skills.map(({ id, labelFr, labelEn, aliases }) => [
    id,
    createSearchText([labelFr, labelEn, ...aliases]),
  ]),
);

/** `skill` is a catalog id, found by its labels and aliases, or the text of a custom skill. */
export function getSkillSearchText(skill: string): string {
  return searchTextsBySkillId.get(skill) ?? createSearchText([skill]);
}

/** The predicate is true when each word of `query` is the prefix of a word in one of `searchTexts`. */
export function createSearchPredicate(query: string): (searchTexts: string[]) => boolean {
  if (query === "") return () => true;
  const normalisedQuery = normaliseSearchText(query);
  if (normalisedQuery === "") return () => false;

  const wordPrefixes = [...new Set(normalisedQuery.split(" "))].map((word) => ` ${word}`);
  return (searchTexts) =>
    wordPrefixes.every((prefix) => searchTexts.some((text) => text.includes(prefix)));
}
