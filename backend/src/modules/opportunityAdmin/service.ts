import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { OpportunityRow } from "../../db/tables/opportunities.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { getToday } from "../../domain/calendar.ts";
import type { OpportunityStatus } from "../../domain/enums.ts";
import { splitWords } from "../../domain/text.ts";
import { ApiError, createValidationError } from "../../http/errors.ts";
import { createPage, decodeCursor, type Page } from "../../http/pagination.ts";
import { findOpportunity, incrementOpportunitySetVersion } from "../opportunities/repository.ts";
import { getEffectiveStatus } from "../opportunities/status.ts";
import {
  deleteOpportunity,
  insertOpportunityIfAbsent,
  listOpportunitySummaries,
  lockOpportunity,
  updateOpportunity,
} from "./repository.ts";
import { findFieldErrors } from "./rules.ts";
import {
  sortKeySchema,
  type CreateOpportunityBody,
  type ListQuery,
  type ManagedOpportunity,
  type ManagedOpportunitySummary,
  type OpportunityFields,
  type UpdateOpportunityBody,
} from "./schemas.ts";

function assertValidFields(
  fields: OpportunityFields,
  status: OpportunityStatus,
  today: string,
): void {
  const fieldErrors = findFieldErrors(fields, status, today);
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
}

function presentOpportunity(row: OpportunityRow | undefined, today: string): ManagedOpportunity {
  if (!row) throw new ApiError("not_found", "No opportunity has this id.");
  return { ...row, status: getEffectiveStatus(row, today) };
}

export async function listManagedOpportunities(
  { database, clock }: AppContext,
  { status, query, cursor, limit }: ListQuery,
): Promise<Page<ManagedOpportunitySummary>> {
  const today = getToday(clock);
  const searchWords = splitWords(query);
  const rows = await listOpportunitySummaries(
    database,
    { status, searchWords, after: decodeCursor(cursor, sortKeySchema), today },
    limit + 1,
  );
  const summaries = rows.map((row) => ({ ...row, status: getEffectiveStatus(row, today) }));
  return createPage(summaries, limit, ({ createdAt, id }) => ({ createdAt, id }));
}

export async function getManagedOpportunity(
  { database, clock }: AppContext,
  id: string,
): Promise<ManagedOpportunity> {
  return presentOpportunity(await findOpportunity(database, id), getToday(clock));
}

export async function createDraft(
  context: AppContext,
  coordinator: UserRow,
  { id = randomUUID(), ...fields }: CreateOpportunityBody,
): Promise<{ isCreated: boolean; opportunity: ManagedOpportunity }> {
  const { database, clock } = context;
  assertValidFields(fields, "draft", getToday(clock));
  const now = clock.now();
  const isCreated = await insertOpportunityIfAbsent(database, {
    ...fields,
    id,
    status: "draft",
    createdBy: coordinator.id,
    createdAt: now,
    updatedAt: now,
  });
  return { isCreated, opportunity: await getManagedOpportunity(context, id) };
}

/** Locks the opportunity, then validates and stores what `applyChange` returns. */
function changeOpportunity(
  { database, clock }: AppContext,
  id: string,
  applyChange: (current: ManagedOpportunity) => ManagedOpportunity,
): Promise<ManagedOpportunity> {
  const today = getToday(clock);
  return runTransaction(database, async (transaction) => {
    const current = presentOpportunity(await lockOpportunity(transaction, id), today);
    const changed = { ...applyChange(current), updatedAt: clock.now() };
    assertValidFields(changed, changed.status, today);
    await updateOpportunity(transaction, changed);
    if (changed.status !== "draft") await incrementOpportunitySetVersion(transaction);
    return changed;
  });
}

export function editOpportunity(
  context: AppContext,
  id: string,
  { version, ...fields }: UpdateOpportunityBody,
): Promise<ManagedOpportunity> {
  return changeOpportunity(context, id, (current) => {
    // A retry after a lost response has an old version but changes nothing.
    if (isDeepStrictEqual({ ...current, ...fields }, current)) return current;
    if (version !== undefined && version !== current.version)
      throw new ApiError(
        "edit_conflict",
        `The stored version is ${current.version}, not ${version}.`,
      );
    return { ...current, ...fields, version: current.version + 1 };
  });
}

export function publishOpportunity(context: AppContext, id: string): Promise<ManagedOpportunity> {
  return changeOpportunity(context, id, (current) => ({ ...current, status: "open" }));
}

export function closeOpportunity(context: AppContext, id: string): Promise<ManagedOpportunity> {
  return changeOpportunity(context, id, (current) => {
    if (current.status === "draft")
      throw new ApiError("invalid_transition", "A draft cannot be closed.");
    return { ...current, status: "closed" };
  });
}

export async function deleteDraft({ database }: AppContext, id: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const opportunity = await lockOpportunity(transaction, id);
    if (opportunity && opportunity.status !== "draft")
      throw new ApiError("invalid_transition", "Only a draft can be deleted.");
    await deleteOpportunity(transaction, id);
  });
}
