import { createApplication, removeApplication, updateApplication } from "../../api/applications";
import { getErrorCode } from "../../api/errors";
import type { Schemas } from "../../api/types";
import type { QueuedWrite } from "../../offline/queuedWrite";
import type { WriteDefinition } from "../../offline/writeDefinition";
import { invalidateScoredQueries } from "../matchQueries";
import { applicationsQuery } from "./queries";
import { replaceCachedItem } from "./replaceCachedItem";

// These requests ignore the abort signal: an aborted POST could still commit after the DELETE that undoes it.

interface ApplicationPayload {
  opportunity: Schemas["OpportunityCard"];
}

export type ApplicationChanges = Omit<Schemas["UpdateApplicationBody"], "occurredAt">;
export type ApplicationWrite = QueuedWrite<ApplicationPayload>;

function getRecordKey({ opportunity }: ApplicationPayload): string {
  return `application:${opportunity.id}`;
}

export const createApplicationWrite: WriteDefinition<ApplicationPayload> = {
  type: "application.create",
  createsRecord: true,
  getRecordKey,
  async sendWrite({ payload: { opportunity }, createdAt }, { queryClient }) {
    try {
      const application = await createApplication({
        opportunityId: opportunity.id,
        occurredAt: createdAt,
      });
      await replaceCachedItem(queryClient, applicationsQuery, opportunity.id, application);
    } catch (error) {
      // The cached cards still show the opportunity as open.
      if (getErrorCode(error) === "opportunity_closed") invalidateScoredQueries(queryClient);
      throw error;
    }
  },
};

export const updateApplicationWrite: WriteDefinition<
  ApplicationPayload & { changes: ApplicationChanges }
> = {
  type: "application.update",
  getRecordKey,
  async sendWrite({ payload: { opportunity, changes }, createdAt }, { queryClient }) {
    const application = await updateApplication(opportunity.id, {
      ...changes,
      occurredAt: createdAt,
    });
    await replaceCachedItem(queryClient, applicationsQuery, opportunity.id, application);
  },
};

export const removeApplicationWrite: WriteDefinition<ApplicationPayload> = {
  type: "application.remove",
  getRecordKey,
  async sendWrite({ payload: { opportunity } }, { queryClient }) {
    await removeApplication(opportunity.id);
    await replaceCachedItem(queryClient, applicationsQuery, opportunity.id, null);
  },
};

export const applicationWrites: WriteDefinition<unknown>[] = [
  createApplicationWrite,
  updateApplicationWrite,
  removeApplicationWrite,
];

export function isApplicationWrite(write: QueuedWrite): write is ApplicationWrite {
  return applicationWrites.some(({ type }) => type === write.type);
}

export function selectWritesOfApplication(
  writes: QueuedWrite[],
  opportunityId: string,
): ApplicationWrite[] {
  return writes
    .filter(isApplicationWrite)
    .filter(({ payload }) => payload.opportunity.id === opportunityId);
}
