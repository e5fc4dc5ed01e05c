import type { z } from "zod";
import { createValidationError } from "./errors.ts";

const MAX_REPORTED_ISSUES = 30;

/** Throws `validation_failed`, with a reason for each rejected field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  throw createValidationError(
    Object.fromEntries(issues.map((issue) => [issue.path.join(".") || "body", issue.message])),
  );
}
