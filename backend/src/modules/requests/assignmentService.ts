import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { createValidationError } from "../../http/errors.ts";
import { publishRequestChange, publishWorkloadChange } from "../../realtime/publish.ts";
import { notifyAdvisor } from "../notifications/service.ts";
import { isActiveAdvisor } from "../staff/isActiveAdvisor.ts";
import { findUserById } from "../users/repository.ts";
import { lockReadableRequest } from "./access.ts";
import { getRequestDetail } from "./detailService.ts";
import { updateRequest } from "./repository.ts";
import type { RequestDetail } from "./schemas.ts";
import { applyTrigger } from "./transitions.ts";

export async function assignRequest(
  context: AppContext,
  coordinator: UserRow,
  requestId: string,
  advisorId: string,
): Promise<RequestDetail> {
  const assignment = await runTransaction(context.database, async (transaction) => {
    const request = await lockReadableRequest(transaction, coordinator, requestId);
    if (!isActiveAdvisor(await findUserById(transaction, advisorId))) {
      throw createValidationError({ advisorId: "must be the id of an active advisor" });
    }
    if (request.advisorId === advisorId) return null;

    await updateRequest(transaction, requestId, { advisorId });
    const change = await applyTrigger(
      transaction,
      { ...request, advisorId },
      { trigger: "assign", actorId: coordinator.id, at: context.clock.now() },
    );
    return { change, isReassignment: request.advisorId !== null };
  });

  if (assignment) {
    // The previous advisor is no longer a reader, so the request's own events do not reach them.
    if (assignment.isReassignment) publishWorkloadChange(context);
    publishRequestChange(context, assignment.change);
    notifyAdvisor(context, assignment.change.request);
  }
  return getRequestDetail(context, coordinator, requestId);
}
