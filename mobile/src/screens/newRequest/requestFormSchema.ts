import type { Control } from "react-hook-form";
import { z } from "zod";
import { ENUM_VALUES, LIMITS } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { isForeignPhoneNumber } from "../../domain/phoneNumber";
import { hasValidLength } from "../../domain/text";
import { requestFieldsSchema, type RequestFields } from "../../hooks/newRequest/useRequestDraft";

/** Checks the digit count, so that a typo shows now and not when the queued request is sent. The server validates fully. */
function isPlausiblePhoneNumber(text: string): boolean {
  const pattern = isForeignPhoneNumber(text)
    ? /^(\+|00)\d{7,15}$/
    : /^(\+237|00237|237)?[26]\d{8}$/;
  return pattern.test(text.replace(/[\s().-]/g, ""));
}

export const requestFormSchema = requestFieldsSchema
  .extend({
    theme: requestFieldsSchema.shape.theme.pipe(z.enum(ENUM_VALUES.Theme)),
    description: z
      .string()
      .trim()
      .refine((text) => hasValidLength(text, LIMITS.requestDescription)),
  })
  .refine(
    (fields) => fields.contactChannel === "in_app" || isPlausiblePhoneNumber(fields.contactPhone),
    // By default zod skips this check while the theme is missing.
    { path: ["contactPhone"], when: () => true },
  )
  .transform((fields) => ({
    ...fields,
    contactPhone: fields.contactChannel === "in_app" ? undefined : fields.contactPhone,
  }));
export type ValidRequestFields = z.output<typeof requestFormSchema>;
export type RequestFormControl = Control<RequestFields, unknown, ValidRequestFields>;

export function createEmptyFields({ identifier }: Schemas["User"]): RequestFields {
  return {
    theme: null,
    description: "",
    contactChannel: "in_app",
    contactPhone: identifier.includes("@") ? "" : identifier,
    notifyOnReply: false,
  };
}
