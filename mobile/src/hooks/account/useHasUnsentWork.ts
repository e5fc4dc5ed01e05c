import { useStore } from "zustand";
import { useSession } from "../useSession";

/** True when signing out would delete a queued write or a draft. */
export function useHasUnsentWork(): boolean {
  const { queue, draftStore } = useSession();
  const hasWrites = useStore(queue.store, ({ writes }) => writes.length > 0);
  const hasDrafts = useStore(draftStore, ({ drafts }) =>
    Object.values(drafts).some((draft) => draft !== undefined),
  );
  return hasWrites || hasDrafts;
}
