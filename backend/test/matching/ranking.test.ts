import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createScoringProfile } from "../../src/modules/matching/matchScore.ts";
import {
  countScoresAtLeast,
  partitionOpportunities,
  rankPartitions,
} from "../../src/modules/matching/partitions.ts";
import { createIndexedOpportunity } from "../../src/modules/opportunities/indexedOpportunity.ts";
import {
  computeExpectedScore,
  opportunityArbitrary,
  profileArbitrary,
  PROPERTY_OPTIONS,
} from "./arbitraries.ts";

const rowsArbitrary = fc.uniqueArray(opportunityArbitrary, {
  selector: (row) => row.id,
  maxLength: 60,
  size: "max",
});
const limitArbitrary = fc.integer({ min: 1, max: 25 });

function getIds(items) {
  return items.map((item) => item.id);
}

function rankIds(profile, rows, limit) {
  return getIds(
    rankPartitions(
      profile && createScoringProfile(profile),
      partitionOpportunities(rows.map(createIndexedOpportunity)),
      limit,
    ),
  );
}

// The expected orders are stable sorts, applied from the last criterion to the first.
function sortNewestFirst(rows) {
  return rows
    .toSorted((first, second) => (first.id < second.id ? -1 : 1))
    .toSorted((first, second) => second.createdAt - first.createdAt);
}

function sortBestFirst(profile, rows) {
  const getDeadlineTime = (row) => Date.parse(row.deadline ?? "2999-01-01");
  return sortNewestFirst(rows)
    .toSorted((first, second) => getDeadlineTime(first) - getDeadlineTime(second))
    .toSorted(
      (first, second) =>
        computeExpectedScore(profile, second) - computeExpectedScore(profile, first),
    );
}

describe("ranking", () => {
  it("equals a full sort by score, deadline, creation time and id", () => {
    fc.assert(
      fc.property(profileArbitrary, rowsArbitrary, limitArbitrary, (profile, rows, limit) => {
        expect(rankIds(profile, rows, limit)).toEqual(
          getIds(sortBestFirst(profile, rows).slice(0, limit)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("lists the newest first without a profile", () => {
    fc.assert(
      fc.property(rowsArbitrary, limitArbitrary, (rows, limit) => {
        expect(rankIds(null, rows, limit)).toEqual(getIds(sortNewestFirst(rows).slice(0, limit)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("counts every opportunity that reaches a minimum score", () => {
    fc.assert(
      fc.property(profileArbitrary, rowsArbitrary, fc.nat(100), (profile, rows, minScore) => {
        const partitions = partitionOpportunities(rows.map(createIndexedOpportunity));
        expect(countScoresAtLeast(createScoringProfile(profile), partitions, minScore)).toBe(
          rows.filter((row) => computeExpectedScore(profile, row) >= minScore).length,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("does not depend on the input order", () => {
    fc.assert(
      fc.property(profileArbitrary, rowsArbitrary, limitArbitrary, (profile, rows, limit) => {
        expect(rankIds(profile, rows.toReversed(), limit)).toEqual(rankIds(profile, rows, limit));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
