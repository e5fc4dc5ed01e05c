import { describe, expect, it } from "vitest";
import {
  getNextRetakeDate,
  getScoreBand,
  getSuggestions,
  scoreQuestionnaire,
} from "../../src/modules/questionnaires/rules.ts";

describe("scoreQuestionnaire", () => {
  it.each([
    [[1, 1, 1, 1, 1, 1, 1, 1, 1, 1], 0, "low"],
    [[2, 2, 2, 2, 2, 2, 2, 2, 2, 2], 25, "low"],
    [[2, 2, 2, 2, 2, 3, 3, 3, 3, 3], 38, "low"],
    [[2, 2, 2, 2, 3, 3, 3, 3, 3, 3], 40, "medium"],
    [[3, 3, 3, 4, 4, 4, 4, 4, 4, 4], 68, "medium"],
    [[3, 3, 4, 4, 4, 4, 4, 4, 4, 4], 70, "high"],
    [[5, 5, 5, 5, 5, 5, 5, 5, 5, 5], 100, "high"],
  ])("scores %j as %i, %s", (answers, score, band) => {
    expect(scoreQuestionnaire(answers)).toEqual({ score, band });
  });

  it("rounds 57.5 up", () => {
    expect(scoreQuestionnaire([3, 3, 3, 3, 3, 3, 3, 4, 4, 4]).score).toBe(58);
  });
});

describe("getScoreBand", () => {
  it.each([
    [39, "low"],
    [40, "medium"],
    [69, "medium"],
    [70, "high"],
  ])("puts %i in the %s band", (score, expectedBand) => {
    expect(getScoreBand(score)).toBe(expectedBand);
  });
});

describe("getNextRetakeDate", () => {
  it.each([
    ["2027-01-10T22:59:59Z", "2027-01-17"],
    ["2027-01-10T23:00:00Z", "2027-01-18"],
  ])("counts seven Douala days from %s to %s", (takenAt, expectedDate) => {
    expect(getNextRetakeDate(new Date(takenAt))).toBe(expectedDate);
  });
});

describe("getSuggestions", () => {
  it.each([
    ["wellbeing", "low", true, true],
    ["stability", "low", true, false],
    ["soft_skills", "low", false, false],
    ["wellbeing", "medium", false, false],
  ] as const)(
    "for %s in the %s band, suggests support: %s, the helpline: %s",
    (kind, band, suggestsSupport, suggestsHelpline) => {
      expect(getSuggestions(kind, band)).toEqual({ suggestsSupport, suggestsHelpline });
    },
  );
});
