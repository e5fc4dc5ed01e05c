import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import { z } from "zod";
import { LIMITS } from "./limits.ts";
import { createTextSchema } from "./text.ts";

/** One address only: excludes whitespace, control characters and address-list syntax. */
const EMAIL_PATTERN = /^[\p{L}\p{N}._%+'=-]+@([\p{L}\p{N}-]+\.)+\p{L}{2,}$/u;

export function isEmailIdentifier(identifier: string): boolean {
  return identifier.includes("@");
}

function normaliseEmailAddress(text: string): string | null {
  // Pasted text can hold invisible format characters, such as direction marks.
  const address = text.replace(/\p{Cf}/gu, "").toLowerCase();
  return EMAIL_PATTERN.test(address) ? address : null;
}

function normalisePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.replace(/\s/g, ""), "CM");
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Text with a letter is an e-mail address, so one typed without its @ never yields the digits in it. */
function normaliseIdentifier(text: string): string | null {
  return /[\p{L}@]/u.test(text) ? normaliseEmailAddress(text) : normalisePhoneNumber(text);
}

function createNormalisingSchema(
  normalise: (text: string) => string | null,
  message: string,
): z.ZodType<string, string> {
  return createTextSchema(LIMITS.identifier).transform((text, context) => {
    const normalisedText = normalise(text);
    if (normalisedText === null) {
      context.addIssue({ code: "custom", message });
      return z.NEVER;
    }
    return normalisedText;
  });
}

/** Outputs E.164; the default country is Cameroon. */
export const phoneNumberSchema = createNormalisingSchema(
  normalisePhoneNumber,
  "must be a valid phone number",
);
export const emailAddressSchema = createNormalisingSchema(
  normaliseEmailAddress,
  "must be a valid e-mail address",
);
export const identifierSchema = createNormalisingSchema(
  normaliseIdentifier,
  "must be a valid e-mail address or phone number",
);
