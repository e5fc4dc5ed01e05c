import { addMilliseconds, DAY_MS, getDoualaDate } from "../../domain/calendar.ts";
import type { ScoreBand, Theme } from "../../domain/enums.ts";

/** Every item is worded so that `max` is the good end; no item is reversed. */
export const ANSWER_RANGE = { min: 1, max: 5 } as const;

const MIN_MEDIUM_SCORE = 40;
const MIN_HIGH_SCORE = 70;
const RETAKE_INTERVAL_DAYS = 7;

export function getScoreBand(score: number): ScoreBand {
  if (score >= MIN_HIGH_SCORE) return "high";
  return score >= MIN_MEDIUM_SCORE ? "medium" : "low";
}

/** The score is round((mean answer − 1) ÷ 4 × 100). */
export function scoreQuestionnaire(answers: number[]): { score: number; band: ScoreBand } {
  const points = answers.reduce((sum, answer) => sum + answer - ANSWER_RANGE.min, 0);
  const maxPoints = answers.length * (ANSWER_RANGE.max - ANSWER_RANGE.min);
  // Dividing last keeps halves exact: computed from the mean, 57.5 becomes 57.49… and rounds down.
  const score = Math.round((points * 100) / maxPoints);
  return { score, band: getScoreBand(score) };
}

/** Returns the first Africa/Douala date, as YYYY-MM-DD, on which a retake is allowed. */
export function getNextRetakeDate(takenAt: Date): string {
  return getDoualaDate(addMilliseconds(takenAt, RETAKE_INTERVAL_DAYS * DAY_MS));
}

export function getSuggestions(
  kind: Theme,
  band: ScoreBand,
): { suggestsSupport: boolean; suggestsHelpline: boolean } {
  return {
    suggestsSupport: band === "low" && kind !== "soft_skills",
    suggestsHelpline: band === "low" && kind === "wellbeing",
  };
}
