import { z } from "zod";
import { identifierSchema } from "../../domain/identifier.ts";
import { codeSchema } from "../auth/schemas.ts";

export const requestIdentifierCodeBodySchema = z
  .object({ identifier: identifierSchema })
  .meta({ id: "RequestIdentifierCodeBody" });

export const changeIdentifierBodySchema = z
  .object({ identifier: identifierSchema, code: codeSchema })
  .meta({ id: "ChangeIdentifierBody" });
export type ChangeIdentifierBody = z.infer<typeof changeIdentifierBodySchema>;
