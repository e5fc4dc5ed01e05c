import { z } from "zod";
import type { IndexedOpportunity } from "../opportunities/indexedOpportunity.ts";
import { computeMatchScore, type ScoringProfile } from "./matchScore.ts";

/** Compares after every real deadline. */
const NO_DEADLINE = "9999-99-99";

/** The fields that order a list; also the content of a search cursor. */
export const sortKeySchema = z.object({
  score: z.int(),
  deadline: z.iso.date().nullable(),
  createdAtMs: z.int(),
  id: z.string(),
});
type SortKey = z.infer<typeof sortKeySchema>;

/** Without a profile, `score` and `deadline` are constant, which sorts the newest first. */
export function getSortKey(
  profile: ScoringProfile | null,
  { scoring, deadline, createdAtMs, id }: IndexedOpportunity,
): SortKey {
  return profile
    ? { score: computeMatchScore(profile, scoring), deadline, createdAtMs, id }
    : { score: 0, deadline: null, createdAtMs, id };
}

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Orders by highest score, then nearest deadline, then newest, then id. */
export function compareSortKeys(first: SortKey, second: SortKey): number {
  return (
    second.score - first.score ||
    compareStrings(first.deadline ?? NO_DEADLINE, second.deadline ?? NO_DEADLINE) ||
    second.createdAtMs - first.createdAtMs ||
    compareStrings(first.id, second.id)
  );
}

interface RankingEntry {
  opportunity: IndexedOpportunity;
  sortKey: SortKey;
}

function insertEntry(sortedEntries: RankingEntry[], entry: RankingEntry): void {
  const previousIndex = sortedEntries.findLastIndex(
    ({ sortKey }) => compareSortKeys(sortKey, entry.sortKey) < 0,
  );
  sortedEntries.splice(previousIndex + 1, 0, entry);
}

/**
 * Returns the first `limit` opportunities in the order of `compareSortKeys`.
 * Keeps a sorted array of that length instead of sorting all of `opportunities`.
 */
export function rankOpportunities(
  profile: ScoringProfile | null,
  opportunities: readonly IndexedOpportunity[],
  limit: number,
): IndexedOpportunity[] {
  const topEntries: RankingEntry[] = [];
  for (const opportunity of opportunities) {
    const sortKey = getSortKey(profile, opportunity);
    const cutoffKey = topEntries[limit - 1]?.sortKey;
    if (cutoffKey && compareSortKeys(sortKey, cutoffKey) > 0) continue;

    insertEntry(topEntries, { opportunity, sortKey });
    if (topEntries.length > limit) topEntries.pop();
  }
  return topEntries.map((entry) => entry.opportunity);
}
