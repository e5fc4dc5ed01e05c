import { z } from "zod";
import { ApiError, type ErrorCode } from "../api/errors";

/** Each channel sends one write at a time, independently of the other. */
export const CHANNELS = ["data", "upload"] as const;
export type Channel = (typeof CHANNELS)[number];

/** The stored format of a write. */
export const queuedWriteSchema = z.object({
  id: z.string(),
  type: z.string(),
  payload: z.unknown(),
  channel: z.enum(CHANNELS),
  recordKey: z.string(),
  parentKey: z.string().optional(),
  createsRecord: z.boolean(),
  createdAt: z.iso.datetime(),
  /** `failed`: repeated server errors. `refused`: a 4xx response. Both wait for the user. */
  status: z.enum(["pending", "failed", "refused"]),
  serverErrorCount: z.number(),
  errorCode: z.custom<ErrorCode>().optional(),
});

export type QueuedWrite<Payload = unknown> = z.infer<typeof queuedWriteSchema> & {
  payload: Payload;
};

/** True when `write` needs the record that `earlierWrite` creates. */
export function dependsOnCreation(write: QueuedWrite, earlierWrite: QueuedWrite): boolean {
  return (
    earlierWrite.createsRecord &&
    [write.recordKey, write.parentKey].includes(earlierWrite.recordKey)
  );
}

function isBlockedBy(write: QueuedWrite, earlierWrite: QueuedWrite): boolean {
  if (earlierWrite.status === "refused") return false;
  return write.recordKey === earlierWrite.recordKey || dependsOnCreation(write, earlierWrite);
}

export function findNextWrite(writes: QueuedWrite[], channel: Channel): QueuedWrite | undefined {
  return writes.find(
    (write, index) =>
      write.channel === channel &&
      write.status === "pending" &&
      !writes.slice(0, index).some((earlierWrite) => isBlockedBy(write, earlierWrite)),
  );
}

const TRANSIENT_STATUSES = [401, 408, 429];

export function classifyFailure(error: unknown): "transient" | "server_error" | "refusal" {
  if (!(error instanceof ApiError)) return "server_error";
  if (error.status === null || TRANSIENT_STATUSES.includes(error.status)) return "transient";
  return error.status >= 500 ? "server_error" : "refusal";
}
