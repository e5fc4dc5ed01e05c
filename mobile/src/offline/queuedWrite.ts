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
function dependsOnCreation(write: QueuedWrite, earlierWrite: QueuedWrite): boolean {
  return (
    earlierWrite.createsRecord &&
    [write.recordKey, write.parentKey].includes(earlierWrite.recordKey)
  );
}

/** Returns the id of `write`, then those of the later `writes` that need the record which it creates. */
export function listIdsWithDependents(writes: QueuedWrite[], write: QueuedWrite): string[] {
  const laterWrites = writes.slice(writes.findIndex(({ id }) => id === write.id) + 1);
  const writeIds = [write.id];
  for (const laterWrite of laterWrites) {
    // A second creation of the record replaces `write` for everything after it.
    if (laterWrite.createsRecord && laterWrite.recordKey === write.recordKey) break;
    if (dependsOnCreation(laterWrite, write)) writeIds.push(laterWrite.id);
  }
  return writeIds;
}

/** Returns the failed and refused writes, except those that depend on an earlier one of them. */
export function listUnsentWrites(writes: QueuedWrite[]): QueuedWrite[] {
  const unsentWrites = writes.filter(({ status }) => status !== "pending");
  return unsentWrites.filter(
    (write, index) =>
      !unsentWrites.slice(0, index).some((earlierWrite) => dependsOnCreation(write, earlierWrite)),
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
  // A 4xx without an API error code comes from a proxy, and has the code `service_unavailable`.
  return error.status >= 500 || error.code === "service_unavailable" ? "server_error" : "refusal";
}
