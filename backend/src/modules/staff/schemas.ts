import { z } from "zod";
import type { UserRow } from "../../db/tables/users.ts";
import { THEMES, themeSchema } from "../../domain/enums.ts";
import { identifierSchema } from "../../domain/identifier.ts";
import { LIMITS } from "../../domain/limits.ts";
import { createTextSchema } from "../../domain/text.ts";
import { uuidSchema } from "../../http/schemas.ts";

export const STAFF_ROLES = ["advisor", "coordinator"] as const;
const staffRoleSchema = z.enum(STAFF_ROLES).meta({ id: "StaffRole" });

/** Outputs each theme once, in the order of `THEMES`. */
const themeSetSchema = z
  .array(themeSchema)
  .max(THEMES.length)
  .transform((themes) => THEMES.filter((theme) => themes.includes(theme)));

export const staffMemberSchema = z
  .object({
    id: uuidSchema,
    identifier: z.string(),
    fullName: z.string(),
    role: staffRoleSchema,
    themes: z.array(themeSchema),
    isActive: z.boolean(),
    hasSignedIn: z.boolean(),
    openRequestCount: z.int(),
  })
  .meta({ id: "StaffMember" });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffListSchema = z
  .object({ items: z.array(staffMemberSchema) })
  .meta({ id: "StaffList" });

export const advisorListQuerySchema = z.object({ theme: themeSchema });

export const addStaffBodySchema = z
  .object({
    identifier: identifierSchema,
    fullName: createTextSchema(LIMITS.fullName),
    role: staffRoleSchema,
    themes: themeSetSchema.default([]),
  })
  .meta({ id: "AddStaffBody" });
export type AddStaffBody = z.infer<typeof addStaffBodySchema>;

export const updateStaffBodySchema = z
  .object({
    fullName: createTextSchema(LIMITS.fullName),
    role: staffRoleSchema,
    themes: themeSetSchema,
    isActive: z.boolean(),
  })
  .partial()
  .meta({ id: "UpdateStaffBody" });
export type UpdateStaffBody = z.infer<typeof updateStaffBodySchema>;

export function presentStaffMember(user: UserRow, openRequestCount: number): StaffMember {
  return staffMemberSchema.parse({
    ...user,
    identifier: user.authId,
    fullName: user.staffName,
    themes: user.staffThemes,
    hasSignedIn: user.consentAt !== null,
    openRequestCount,
  });
}
