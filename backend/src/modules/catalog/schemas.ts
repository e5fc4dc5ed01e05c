import { z } from "zod";
import { LIMITS } from "../../domain/limits.ts";
import { createTextSchema, normaliseSearchText } from "../../domain/text.ts";
import { findSector, findSkill } from "./catalog.ts";

/** Bounds a list before its duplicates are removed. */
const MAX_INPUT_LIST_LENGTH = 100;

const entryShape = {
  id: z.string(),
  labelFr: z.string(),
  labelEn: z.string(),
  aliases: z.array(z.string()),
};

export const catalogSchema = z
  .object({
    sectors: z.array(z.object(entryShape).meta({ id: "Sector" })),
    skills: z.array(z.object({ ...entryShape, sectorId: z.string() }).meta({ id: "Skill" })),
  })
  .meta({ id: "Catalog" });

/** Keeps the first of the values that differ only in case, accents or punctuation. */
function removeDuplicates(values: string[]): string[] {
  const keys = values.map(normaliseSearchText);
  return values.filter((value, index) => keys.indexOf(normaliseSearchText(value)) === index);
}

const skillSchema = createTextSchema(LIMITS.customSkill)
  .refine((text) => normaliseSearchText(text) !== "", "must not be punctuation only")
  .transform((text) => findSkill(text)?.id ?? text);

/** Outputs the id of each catalog skill and the trimmed text of each custom skill. */
export const skillListSchema = z
  .array(skillSchema)
  .max(MAX_INPUT_LIST_LENGTH)
  .transform(removeDuplicates)
  .refine(
    (skills) => skills.length <= LIMITS.maxSkills,
    `must have at most ${LIMITS.maxSkills} distinct skills`,
  );

const sectorSchema = z
  .string()
  .transform((text) => findSector(text)?.id)
  .pipe(z.string("must be the id, a label or an alias of a catalog sector"));

/** Outputs catalog ids. */
export const sectorListSchema = z
  .array(sectorSchema)
  .max(MAX_INPUT_LIST_LENGTH)
  .transform(removeDuplicates);
