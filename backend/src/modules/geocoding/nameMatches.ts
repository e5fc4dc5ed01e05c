import { distance as computeEditDistance } from "fastest-levenshtein";
import { splitWords } from "../../domain/text.ts";
import { LOCALITY_NAMES, type LocalityName } from "./gazetteer.ts";
import type { Locality } from "./schemas.ts";

const MAX_NAME_WORD_COUNT = Math.max(...LOCALITY_NAMES.map((name) => name.wordCount));

/** A run of words in an address that spells a locality. `endIndex` is exclusive. */
export interface NameMatch {
  locality: Locality;
  startIndex: number;
  endIndex: number;
  isExact: boolean;
}

/** A short name allows no edit: one would turn ordinary words into towns ("mango", Manjo). */
function getMaxEditDistance({ key }: LocalityName): number {
  if (key.length < 6) return 0;
  return key.length < 9 ? 1 : 2;
}

function isSimilarName(name: LocalityName, key: string, wordCount: number): boolean {
  const maxEditDistance = getMaxEditDistance(name);
  return (
    // Otherwise "à Douala" would be a misspelling of Douala.
    wordCount <= name.wordCount &&
    Math.abs(name.key.length - key.length) <= maxEditDistance &&
    computeEditDistance(name.key, key) <= maxEditDistance
  );
}

function matchWordRange(words: string[], startIndex: number, endIndex: number): NameMatch[] {
  const key = words.slice(startIndex, endIndex).join("");
  const exactNames = LOCALITY_NAMES.filter((name) => name.key === key);
  const isExact = exactNames.length > 0;
  const names = isExact
    ? exactNames
    : LOCALITY_NAMES.filter((name) => isSimilarName(name, key, endIndex - startIndex));
  return names.map(({ locality }) => ({ locality, startIndex, endIndex, isExact }));
}

export function containsMatch(outer: NameMatch, inner: NameMatch): boolean {
  return outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex;
}

/** Omits a name that is part of a longer one, such as Garoua in "Garoua Boulai". */
export function findNameMatches(address: string): NameMatch[] {
  const words = splitWords(address);
  const matches: NameMatch[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    const maxEndIndex = Math.min(words.length, startIndex + MAX_NAME_WORD_COUNT);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex += 1) {
      matches.push(...matchWordRange(words, startIndex, endIndex));
    }
  }
  return matches.filter(
    (match) =>
      !matches.some((other) => containsMatch(other, match) && !containsMatch(match, other)),
  );
}
