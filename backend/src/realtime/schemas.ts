import type { z } from "zod";

export const socketPayloadSchemas: z.ZodType[] = [];
