import type { Control } from "react-hook-form";
import { z } from "zod";
import { ENUM_VALUES, LIMITS } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { isEmailIdentifier, isForeignPhoneNumber } from "../../domain/phoneNumber";
import { hasValidLength } from "../../domain/text";
import { requestFieldsSchema, type RequestFields } from "../../hooks/newRequest/useRequestDraft";

/** Checks the digit count, so that a typo shows now and not when the queued request is sent. The server validates fully. */
function isPlausiblePhoneNumber(text: string): boolean {
  const pattern = isForeignPhoneNumber(text)
    ? /^(\+|00)\d{7,15}$/
    : /^(\+237|00237|237)?[26]\d{8}$/;
  return pattern.test(text.replace(/[\s().-]/g, ""));
}

export type ValidRequestFields = Omit<Schemas["CreateRequestBody"], "id">;
export type RequestFormControl = Control<RequestFields, unknown, ValidRequestFields>;

export function createRequestFormSchema(
  refusedPhone: string | undefined,
): z.ZodType<ValidRequestFields, RequestFields> {
  return requestFieldsSchema
    .extend({
      theme: requestFieldsSchema.shape.theme.pipe(z.enum(ENUM_VALUES.Theme)),
      description: z
        .string()
        .trim()
        .refine((text) => hasValidLength(text, LIMITS.requestDescription)),
    })
    .refine(
      ({ contactChannel, contactPhone }) =>
        contactChannel === "in_app" ||
        (isPlausiblePhoneNumber(contactPhone) && contactPhone !== refusedPhone),
      // By default zod skips this check while the theme is missing.
      { path: ["contactPhone"], when: () => true },
    )
    .transform((fields) => ({
      ...fields,
      contactPhone: fields.contactChannel === "in_app" ? undefined : fields.contactPhone,
    }));
}

export function createEmptyFields({ identifier }: Schemas["User"]): RequestFields {
  return {
    theme: null,
    description: "",
    contactChannel: "in_app",
    contactPhone: isEmailIdentifier(identifier) ? "" : identifier,
    notifyOnReply: false,
  };
}
