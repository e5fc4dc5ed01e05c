import { z } from "zod";
import { requestStateSchema } from "../domain/enums.ts";
import { uuidSchema } from "../http/schemas.ts";
import {
  requestEventSchema,
  requestMessageSchema,
  type RequestMessage,
} from "../modules/requests/schemas.ts";

export const requestRoomPayloadSchema = z.object({ requestId: uuidSchema }).meta({
  id: "RequestRoomPayload",
  description: "Socket.IO: `request:join` and `request:leave`.",
});

const joinAcknowledgementSchema = z.object({ ok: z.boolean() }).meta({
  id: "RequestJoinAcknowledgement",
  description: "Socket.IO: the acknowledgement of `request:join`.",
});
export type JoinAcknowledgement = z.infer<typeof joinAcknowledgementSchema>;

const requestStatePayloadSchema = z
  .object({ requestId: uuidSchema, state: requestStateSchema, event: requestEventSchema })
  .meta({ id: "RequestStatePayload", description: "Socket.IO: `request:state`." });

const requestsChangedPayloadSchema = z
  .object({ requestId: uuidSchema.nullable().describe("Null when any request may be affected.") })
  .meta({
    id: "RequestsChangedPayload",
    description: "Socket.IO: `requests:changed`, which needs no join. Lists and counts are stale.",
  });

export interface ServerEvents {
  "message:new": (message: RequestMessage) => void;
  "request:state": (payload: z.infer<typeof requestStatePayloadSchema>) => void;
  "requests:changed": (payload: z.infer<typeof requestsChangedPayloadSchema>) => void;
}

/** The arguments are client input, so they are `unknown` until parsed. */
export interface ClientEvents {
  "request:join": (payload: unknown, acknowledge: unknown) => void;
  "request:leave": (payload: unknown) => void;
}

export const socketPayloadSchemas: z.ZodType[] = [
  requestRoomPayloadSchema,
  joinAcknowledgementSchema,
  requestMessageSchema,
  requestStatePayloadSchema,
  requestsChangedPayloadSchema,
];
