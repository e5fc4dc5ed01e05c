import { z } from "zod";
import { languageSchema } from "../../domain/enums.ts";
import { identifierSchema } from "../../domain/identifier.ts";
import { LIMITS } from "../../domain/limits.ts";
import { userSchema } from "../users/schemas.ts";

export const codeSchema = z.string().trim().length(LIMITS.signInCodeLength).regex(/^\d+$/);

export const requestCodeBodySchema = z
  .object({ identifier: identifierSchema, language: languageSchema })
  .meta({ id: "RequestCodeBody" });

export const verifyCodeBodySchema = z
  .object({
    identifier: identifierSchema,
    code: codeSchema,
    language: languageSchema,
    privacyConsent: z.boolean().default(false),
  })
  .meta({ id: "VerifyCodeBody" });
export type VerifyCodeBody = z.infer<typeof verifyCodeBodySchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(1000) });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: "Session" });
export type Session = z.infer<typeof sessionSchema>;
