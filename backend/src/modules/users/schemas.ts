import { z } from "zod";
import type { UserRow } from "../../db/tables/users.ts";
import { languageSchema, roleSchema, themeSchema } from "../../domain/enums.ts";
import { timestampSchema, uuidSchema } from "../../http/schemas.ts";

export const userSchema = z
  .object({
    id: uuidSchema,
    identifier: z.string(),
    role: roleSchema,
    language: languageSchema,
    personalisationEnabled: z.boolean(),
    staffName: z.string().nullable(),
    staffThemes: z.array(themeSchema),
    consentAt: timestampSchema.nullable(),
    deletionRequestedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "User" });
export type User = z.infer<typeof userSchema>;

export const updateUserBodySchema = z
  .object({ language: languageSchema.optional(), personalisationEnabled: z.boolean().optional() })
  .meta({ id: "UpdateUserBody" });
export type UpdateUserBody = z.infer<typeof updateUserBodySchema>;

export function presentUser(user: UserRow): User {
  return userSchema.parse({ ...user, identifier: user.authId });
}
