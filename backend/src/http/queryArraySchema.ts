import { z } from "zod";

/** For a repeated query parameter, such as `ids=a&ids=b`. Express parses a single occurrence as a string. */
export function createQueryArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return z.preprocess(
    (value) => (typeof value === "string" ? [value] : value),
    z.array(itemSchema).max(maxLength),
  );
}
