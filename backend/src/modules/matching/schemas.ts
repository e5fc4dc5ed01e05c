import { z } from "zod";

const matchPointsSchema = z
  .object({ type: z.int(), region: z.int(), skills: z.int(), sector: z.int(), education: z.int() })
  .meta({ id: "MatchPoints" });
export type MatchPoints = z.infer<typeof matchPointsSchema>;

export const matchSchema = z
  .object({
    score: z.int(),
    points: matchPointsSchema,
    maxPoints: matchPointsSchema,
    isHomeRegion: z.boolean(),
    sharedSkillCount: z.int(),
    skillCount: z.int(),
  })
  .meta({ id: "Match" });
export type Match = z.infer<typeof matchSchema>;
