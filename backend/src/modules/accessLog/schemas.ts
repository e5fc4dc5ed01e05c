import { z } from "zod";
import { ACCESSED_RESOURCES } from "../../db/tables/accessLog.ts";
import { roleSchema, themeSchema } from "../../domain/enums.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { timestampSchema, uuidSchema } from "../../http/schemas.ts";

export const accessedResourceSchema = z.enum(ACCESSED_RESOURCES).meta({ id: "AccessedResource" });

const accessLogEntrySchema = z
  .object({
    id: z.int(),
    staff: z.object({ id: uuidSchema, name: z.string().nullable(), role: roleSchema }),
    resource: accessedResourceSchema,
    theme: themeSchema.or(z.null()).describe("The request's theme when `resource` is `request`."),
    readCount: z.int().describe("The number of reads on the day of `lastReadAt` in Africa/Douala."),
    lastReadAt: timestampSchema,
  })
  .meta({ id: "AccessLogEntry" });
export type AccessLogEntry = z.infer<typeof accessLogEntrySchema>;

export const accessLogPageSchema = createPageSchema(accessLogEntrySchema, "AccessLogPage");
