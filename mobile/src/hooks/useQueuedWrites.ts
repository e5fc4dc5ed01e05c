import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { QueuedWrite } from "../offline/queuedWrite";
import { isWriteOf, type WriteDefinition } from "../offline/writeDefinition";
import { useSession } from "./useSession";

/**
 * Returns the unconfirmed writes of one type, oldest first, refused ones included.
 * Hooks apply them on top of server data while rendering, so a refetch cannot hide them.
 */
export function useQueuedWrites<Payload>(
  definition: WriteDefinition<Payload>,
  isRelevant: (write: QueuedWrite<Payload>) => boolean = () => true,
): QueuedWrite<Payload>[] {
  const { queue } = useSession();
  return useStore(
    queue.store,
    useShallow(({ writes }) =>
      writes.filter((write) => isWriteOf(definition, write)).filter(isRelevant),
    ),
  );
}
