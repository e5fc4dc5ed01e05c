import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { listUnsentWrites, type QueuedWrite } from "../offline/queuedWrite";
import { useSession } from "./useSession";

/** Returns the writes, of any type, that wait for the user to retry or discard them. */
export function useUnsentWrites(): QueuedWrite[] {
  const { queue } = useSession();
  return useStore(
    queue.store,
    useShallow(({ writes }) => listUnsentWrites(writes)),
  );
}
