import { groupByKeys, type NonEmptyArray } from "../../domain/groupByKeys.ts";
import type { IndexedOpportunity } from "../opportunities/indexedOpportunity.ts";
import { computeMatchScore, computeScoreUpperBound, type ScoringProfile } from "./matchScore.ts";
import { getSortKey, rankOpportunities } from "./ranking.ts";

/** The opportunities of one type in one region. Their scores have the same upper bound. */
export type Partition = NonEmptyArray<IndexedOpportunity>;

export function partitionOpportunities(opportunities: readonly IndexedOpportunity[]): Partition[] {
  return [...groupByKeys(opportunities, ({ type, region }) => [`${type} ${region}`]).values()];
}

function getUpperBound(profile: ScoringProfile | null, [{ scoring }]: Partition): number {
  return profile ? computeScoreUpperBound(profile, scoring) : 0;
}

/** Equals `rankOpportunities` over all candidates, but skips the partitions that cannot reach the result. */
export function rankPartitions(
  profile: ScoringProfile | null,
  partitions: Partition[],
  limit: number,
  isCandidate: (opportunity: IndexedOpportunity) => boolean = () => true,
): IndexedOpportunity[] {
  const sortedPartitions = partitions.toSorted(
    (first, second) => getUpperBound(profile, second) - getUpperBound(profile, first),
  );
  let results: IndexedOpportunity[] = [];
  for (const partition of sortedPartitions) {
    const lastResult = results[limit - 1];
    if (lastResult && getSortKey(profile, lastResult).score > getUpperBound(profile, partition))
      break;
    results = rankOpportunities(profile, results.concat(partition.filter(isCandidate)), limit);
  }
  return results;
}

export function countScoresAtLeast(
  profile: ScoringProfile,
  partitions: Partition[],
  minScore: number,
): number {
  let count = 0;
  for (const partition of partitions) {
    if (getUpperBound(profile, partition) < minScore) continue;
    count += partition.filter(
      ({ scoring }) => computeMatchScore(profile, scoring) >= minScore,
    ).length;
  }
  return count;
}
