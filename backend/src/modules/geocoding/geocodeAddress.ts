import { splitWords } from "../../domain/text.ts";
import { LOCALITY_NAMES, type LocalityName } from "./gazetteer.ts";
import { containsMatch, findNameMatches, type NameMatch } from "./nameMatches.ts";
import type { GeocodeResult } from "./schemas.ts";

const MAX_RESULT_COUNT = 5;
const MIN_PREFIX_LENGTH = 3;

function isTownMatch(match: NameMatch): boolean {
  return match.locality.neighbourhood === null;
}

function preferExactMatches(matches: NameMatch[]): NameMatch[] {
  const exactMatches = matches.filter((match) => match.isExact);
  return exactMatches.length > 0 ? exactMatches : matches;
}

/** Treats the text after the last comma as a name that is still being typed. */
function findCompletions(address: string): LocalityName[] {
  const prefix = splitWords(address.slice(address.lastIndexOf(",") + 1)).join("");
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  return LOCALITY_NAMES.filter((name) => name.key.startsWith(prefix));
}

/** Keeps the matches that agree with each other, best first. */
function rankMatches(matches: NameMatch[]): NameMatch[] {
  // An address ends with its town: "Route de Kribi, Edéa" is in Edéa.
  const towns = matches
    .filter(isTownMatch)
    .sort((first, second) => second.endIndex - first.endIndex);
  const neighbourhoods = matches.filter((match) => !isTownMatch(match));
  if (towns.length === 0) return preferExactMatches(neighbourhoods);

  const findNeighbourhoodsIn = (town: NameMatch): NameMatch[] =>
    preferExactMatches(
      neighbourhoods.filter(({ locality }) => locality.town === town.locality.town),
    );
  const neighbourhoodsWithTown = towns.flatMap(findNeighbourhoodsIn);

  return towns.flatMap((town) => {
    // In "Mokolo, Yaoundé", Mokolo is the neighbourhood and not the Far North town.
    if (neighbourhoodsWithTown.some((match) => containsMatch(match, town))) return [];
    const ownNeighbourhoods = findNeighbourhoodsIn(town);
    if (ownNeighbourhoods.some((match) => match.isExact)) return ownNeighbourhoods;
    const homonyms = neighbourhoods.filter((match) => containsMatch(match, town));
    return [...ownNeighbourhoods, town, ...homonyms];
  });
}

/** Returns the localities that `address` may mean, best first; none when it names no known one. */
export function geocodeAddress(address: string): GeocodeResult {
  const matches = findNameMatches(address);
  const completions = matches.some((match) => match.isExact) ? [] : findCompletions(address);
  const candidates = completions.length > 0 ? completions : rankMatches(matches);
  const items = [...new Set(candidates.map(({ locality }) => locality))].slice(0, MAX_RESULT_COUNT);
  // Several towns use the same neighbourhood names, so a neighbourhood alone needs confirmation.
  const hasExactTown = matches.some(
    (match) => match.isExact && isTownMatch(match) && match.locality.town === items[0]?.town,
  );
  return { isCertain: hasExactTown && items.length === 1, items };
}
