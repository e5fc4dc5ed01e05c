import { z } from "zod";
import type { Range } from "./limits.ts";

/** Counts Unicode code points, as MySQL does for VARCHAR and the app does in its counters. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trims the text, then checks its length. Rejects NUL and unpaired surrogates. */
export function createTextSchema({ min, max }: Range): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.isWellFormed() && !text.includes("\0"),
      "must be valid Unicode without NUL",
    )
    .refine((text) => countCharacters(text) >= min, `must have at least ${min} characters`)
    .refine((text) => countCharacters(text) <= max, `must have at most ${max} characters`)
    .meta({ minLength: min, maxLength: max });
}

/** Lower-cases, removes accents, and replaces each run of punctuation or spaces with one space. */
export function normaliseSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replaceAll("œ", "oe")
    .replaceAll("æ", "ae")
    .replace(/[\p{P}\s`ʼ]+/gu, " ")
    .trim();
}

/** Returns the normalised runs of letters and of digits. Any other character, emoji included, separates them. */
export function splitWords(text: string): string[] {
  return normaliseSearchText(text).match(/\p{L}+|\p{N}+/gu) ?? [];
}
