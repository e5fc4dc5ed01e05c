import type { Schemas } from "../../api/types";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { isWriteOf } from "../../offline/writeDefinition";
import { useEnqueueWrite } from "../useEnqueueWrite";
import { useSession } from "../useSession";
import { useNoteDraft } from "./useNoteDraft";
import {
  createApplicationWrite,
  removeApplicationWrite,
  selectWritesOfApplication,
  updateApplicationWrite,
  type ApplicationChanges,
} from "./writes";

/** Each function resolves to true once its write is persisted. */
interface ApplicationActions {
  createApplication: () => Promise<boolean>;
  updateApplication: (changes: ApplicationChanges) => Promise<boolean>;
  removeApplication: () => Promise<boolean>;
}

/** True when `write` is a refused update and `changes` replaces all of its fields. */
function isCorrectedBy(write: QueuedWrite, changes: ApplicationChanges): boolean {
  return (
    write.status === "refused" &&
    isWriteOf(updateApplicationWrite, write) &&
    Object.keys(write.payload.changes).every((field) => field in changes)
  );
}

export function useApplicationActions(opportunity: Schemas["OpportunityCard"]): ApplicationActions {
  const { queue } = useSession();
  const { saveDraft: saveNoteDraft } = useNoteDraft(opportunity.id);
  const enqueueCreation = useEnqueueWrite(createApplicationWrite);
  const enqueueUpdate = useEnqueueWrite(updateApplicationWrite);
  const enqueueRemoval = useEnqueueWrite(removeApplicationWrite);
  const getQueuedWrites = (): QueuedWrite[] =>
    selectWritesOfApplication(queue.getWrites(), opportunity.id);

  return {
    createApplication: () => enqueueCreation({ opportunity }),
    async updateApplication(changes) {
      const correctedWrites = getQueuedWrites().filter((write) => isCorrectedBy(write, changes));
      if (!(await enqueueUpdate({ opportunity, changes }))) return false;
      await queue.discardWrites(correctedWrites.map(({ id }) => id));
      return true;
    },
    async removeApplication() {
      // The DELETE is always sent, because the server may have committed an unconfirmed creation.
      const obsoleteWrites = getQueuedWrites();
      if (!(await enqueueRemoval({ opportunity }))) return false;
      saveNoteDraft(undefined);
      await queue.discardWrites(obsoleteWrites.map(({ id }) => id));
      return true;
    },
  };
}
