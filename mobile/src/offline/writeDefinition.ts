import type { QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import type { DeviceAdapters } from "../device/deviceAdapters";
import type { AccountStorage } from "./accountStorage";
import type { Channel, QueuedWrite } from "./queuedWrite";

export interface WriteContext {
  userId: string;
  queryClient: QueryClient;
  storage: AccountStorage;
  adapters: DeviceAdapters;
  /** Aborted when the write is discarded or the session closes. */
  signal: AbortSignal;
}

export interface WriteDefinition<Payload> {
  /** Stored with the payload. A release that changes the payload's shape must still send the stored shape. */
  type: string;
  /** Defaults to `data`. */
  channel?: Channel;
  /** Writes to this record and its children wait for this write, and are refused with it. */
  createsRecord?: boolean;
  allowsReadOnlyAccount?: boolean;
  /** Writes with the same key are never reordered. */
  getRecordKey(payload: Payload): string;
  /** The record key of the parent that must exist first, such as a photo's request. */
  getParentKey?(payload: Payload): string;
  /** Calls an idempotent route, then puts the result in the query cache. The write shows as pending until this resolves. */
  sendWrite(write: QueuedWrite<Payload>, context: WriteContext): Promise<void>;
}

export function createQueuedWrite<Payload>(
  definition: WriteDefinition<Payload>,
  payload: Payload,
): QueuedWrite<Payload> {
  return {
    id: randomUUID(),
    type: definition.type,
    payload,
    channel: definition.channel ?? "data",
    recordKey: definition.getRecordKey(payload),
    parentKey: definition.getParentKey?.(payload),
    createsRecord: definition.createsRecord ?? false,
    createdAt: new Date().toISOString(),
    status: "pending",
    serverErrorCount: 0,
  };
}

export function isWriteOf<Payload>(
  definition: WriteDefinition<Payload>,
  write: QueuedWrite,
): write is QueuedWrite<Payload> {
  return write.type === definition.type;
}
