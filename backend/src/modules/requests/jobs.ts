import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import { addMilliseconds, DAY_MS } from "../../domain/calendar.ts";
import type { Job } from "../../jobs/scheduler.ts";
import { publishRequestChange } from "../../realtime/publish.ts";
import { findRequestIdsResolvedBy, lockRequest } from "./repository.ts";
import { applyTrigger } from "./transitions.ts";

const AUTO_CLOSE_DELAY_MS = 14 * DAY_MS;

export async function closeExpiredRequests(context: AppContext): Promise<void> {
  const now = context.clock.now();
  const cutoff = addMilliseconds(now, -AUTO_CLOSE_DELAY_MS);
  for (const requestId of await findRequestIdsResolvedBy(context.database, cutoff)) {
    const change = await runTransaction(context.database, async (transaction) => {
      // Checked again under the lock: another process or the beneficiary may have acted first.
      const request = await lockRequest(transaction, requestId);
      if (request?.state !== "resolved" || !request.resolvedAt || request.resolvedAt > cutoff)
        return null;
      return applyTrigger(transaction, request, { trigger: "close", actorId: null, at: now });
    });
    if (change) publishRequestChange(context, change);
  }
}

export const requestJobs: Job[] = [
  { name: "close-expired-requests", cronPattern: "7 * * * *", run: closeExpiredRequests },
];
