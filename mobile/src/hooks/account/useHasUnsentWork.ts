import { useStore } from "zustand";
import { markReadWrite } from "../requests/writes";
import { useSession } from "../useSession";

/** True when signing out would delete a queued write or a draft. A read marker holds no input. */
export function useHasUnsentWork(): boolean {
  const { queue, draftStore } = useSession();
  const hasWrites = useStore(queue.store, ({ writes }) =>
    writes.some((write) => write.type !== markReadWrite.type),
  );
  const hasDrafts = useStore(draftStore, ({ drafts }) =>
    Object.values(drafts).some((draft) => draft !== undefined),
  );
  return hasWrites || hasDrafts;
}
