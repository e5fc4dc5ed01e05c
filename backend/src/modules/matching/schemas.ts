import { z } from "zod";

export const matchSchema = z
  .object({
    score: z.int(),
    points: z.object({
      type: z.int(),
      region: z.int(),
      skills: z.int(),
      sector: z.int(),
      education: z.int(),
    }),
    isHomeRegion: z.boolean(),
    sharedSkillCount: z.int(),
    skillCount: z.int(),
  })
  .meta({ id: "Match" });
export type Match = z.infer<typeof matchSchema>;
