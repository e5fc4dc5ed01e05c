import { splitWords } from "../../domain/text.ts";
import { CATALOG } from "../catalog/catalog.ts";

const WORD_JOINER_PATTERN = /[\p{Pd}'’ʼ]/gu;

/**
 * Returns the distinct normalised words of `texts`.
 * A compound such as `Abong-Mbang` is included both split and joined.
 */
export function extractSearchWords(texts: string[]): string[] {
  const text = texts.join(" ");
  return splitDistinctWords(`${text} ${text.replace(WORD_JOINER_PATTERN, "")}`);
}

function splitDistinctWords(text: string): string[] {
  return [...new Set(splitWords(text))];
}

const searchWordsBySkillId = new Map(
  CATALOG.skills.map(({ id, labelFr, labelEn, aliases }) => [
    id,
    extractSearchWords([labelFr, labelEn, ...aliases]),
  ]),
);

/** `skill` is a catalog id, found by its labels and aliases, or the text of a custom skill. */
export function getSkillSearchWords(skill: string): string[] {
  return searchWordsBySkillId.get(skill) ?? extractSearchWords([skill]);
}

function findPrefixMatches<Item>(
  itemsByWord: ReadonlyMap<string, Item[]>,
  prefix: string,
): Set<Item> {
  const matches = new Set<Item>();
  for (const [word, items] of itemsByWord) {
    if (word.startsWith(prefix)) items.forEach((item) => matches.add(item));
  }
  return matches;
}

/** An item matches when each word of `query` is the prefix of one of its words. */
function findWordMatches<Item>(itemsByWord: ReadonlyMap<string, Item[]>, query: string): Item[] {
  const [firstMatches = [], ...otherMatches] = splitDistinctWords(query).map((prefix) =>
    findPrefixMatches(itemsByWord, prefix),
  );
  return [...firstMatches].filter((item) => otherMatches.every((matches) => matches.has(item)));
}

/** A compound in `query` is tried both split and joined, so `moto-taxi` finds `mototaxi`. */
export function findQueryMatches<Item>(
  itemsByWord: ReadonlyMap<string, Item[]>,
  query: string,
): Item[] {
  const spellings = new Set([query, query.replace(WORD_JOINER_PATTERN, "")]);
  return [...new Set([...spellings].flatMap((spelling) => findWordMatches(itemsByWord, spelling)))];
}
