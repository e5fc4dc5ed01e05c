import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { isWriteOf, type WriteDefinition } from "../../offline/writeDefinition";
import { useSession } from "../useSession";
import { getRequestRecordKey } from "./writes";

/** Returns the unconfirmed creation, messages, calls and state changes of one request, oldest first. */
export function useRequestWrites(requestId: string): QueuedWrite[] {
  const { queue } = useSession();
  const recordKey = getRequestRecordKey(requestId);
  return useStore(
    queue.store,
    useShallow(({ writes }) => writes.filter((write) => write.recordKey === recordKey)),
  );
}

export function hasPendingWrite<Payload>(
  writes: QueuedWrite[],
  definition: WriteDefinition<Payload>,
): boolean {
  return writes.some((write) => write.status === "pending" && isWriteOf(definition, write));
}
