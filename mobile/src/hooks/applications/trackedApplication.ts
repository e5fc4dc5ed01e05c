import type { Schemas } from "../../api/types";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { isWriteOf } from "../../offline/writeDefinition";
import {
  removeApplicationWrite,
  updateApplicationWrite,
  type ApplicationChanges,
  type ApplicationWrite,
} from "./writes";

/** An application with its queued writes applied. */
export type TrackedApplication = Omit<Schemas["Application"], "id"> & {
  /** The oldest failed or refused write, or else the newest pending one. */
  unconfirmedWrite?: QueuedWrite;
};

function buildApplication({ payload, createdAt }: ApplicationWrite): TrackedApplication {
  return {
    opportunity: payload.opportunity,
    status: "applied",
    note: null,
    interviewAt: null,
    interviewLocation: null,
    reminderEnabled: true,
    history: [{ status: "applied", at: createdAt }],
    createdAt,
    updatedAt: createdAt,
  };
}

function applyChanges(
  application: TrackedApplication,
  changes: ApplicationChanges,
  updatedAt: string,
): TrackedApplication {
  const { status = application.status } = changes;
  const history =
    status === application.status
      ? application.history
      : [...application.history, { status, at: updatedAt }];
  return { ...application, ...changes, history, updatedAt };
}

/** Undefined, as `previous` or as the result, means that no application exists. */
export function applyWrite(
  previous: TrackedApplication | undefined,
  write: ApplicationWrite,
): TrackedApplication | undefined {
  if (write.type === removeApplicationWrite.type && write.status !== "refused") return undefined;
  const application = previous ?? (write.createsRecord ? buildApplication(write) : undefined);
  if (!application) return undefined;
  const earlierWrite = application.unconfirmedWrite;
  const unconfirmedWrite = earlierWrite && earlierWrite.status !== "pending" ? earlierWrite : write;
  const changes = isWriteOf(updateApplicationWrite, write) ? write.payload.changes : {};
  return { ...applyChanges(application, changes, write.createdAt), unconfirmedWrite };
}

/** True when the application exists only as a draft on this phone. */
export function isCreationRefused({ unconfirmedWrite }: TrackedApplication): boolean {
  return unconfirmedWrite?.status === "refused" && unconfirmedWrite.createsRecord;
}
