import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { ACCESSED_RESOURCES } from "../../db/tables/accessLog.ts";
import type { SupportRequestRow } from "../../db/tables/requests.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { getStartOfToday } from "../../domain/calendar.ts";
import { lockUsers } from "../users/repository.ts";
import { findLoggedRequestIds, insertAccessLogEntries } from "./repository.ts";

export type AccessedResource = (typeof ACCESSED_RESOURCES)[number];
type AccessedRequest = Pick<SupportRequestRow, "id" | "userId">;

/** Logs each resource of each request in one insert. Skips the owner's own reads and erased owners. */
export async function recordStaffReads(
  { database, clock }: AppContext,
  reader: UserRow,
  requests: AccessedRequest[],
  resources: AccessedResource[],
): Promise<void> {
  if (reader.role === "beneficiary" || requests.length === 0) return;
  const at = clock.now();
  await runTransaction(database, async (transaction) => {
    // Every writer locks owners before staff. The insert's foreign keys would alternate between them.
    const ownerIds = await lockUsers(
      transaction,
      requests.flatMap(({ userId }) => userId ?? []),
    );
    const entries = [];
    for (const { id: requestId, userId: beneficiaryId } of requests) {
      if (!beneficiaryId || !ownerIds.includes(beneficiaryId)) continue;
      for (const resource of resources)
        entries.push({ beneficiaryId, staffId: reader.id, resource, requestId, at });
    }
    if (entries.length > 0) await insertAccessLogEntries(transaction, entries);
  });
}

/**
 * A list row shows the owner's name and text, so it counts as a read. Live lists are refetched at
 * every change, so a row is logged only when it is the reader's first read of that request today.
 */
export async function recordStaffListReads(
  context: AppContext,
  reader: UserRow,
  requests: AccessedRequest[],
): Promise<void> {
  if (reader.role === "beneficiary") return;
  const loggedIds = await findLoggedRequestIds(
    context.database,
    reader.id,
    requests.map(({ id }) => id),
    getStartOfToday(context.clock),
  );
  const unloggedRequests = requests.filter(({ id }) => !loggedIds.includes(id));
  await recordStaffReads(context, reader, unloggedRequests, ["request"]);
}
