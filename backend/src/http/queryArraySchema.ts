import { z } from "zod";

/** For a repeated query parameter, such as `ids=a&ids=b`. Express parses a single occurrence as a string. */
export function createQueryArraySchema<Item>(arraySchema: z.ZodType<Item[]>): z.ZodType<Item[]> {
  return z.preprocess((value) => (typeof value === "string" ? [value] : value), arraySchema);
}
