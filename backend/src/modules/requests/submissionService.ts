import { randomUUID } from "node:crypto";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { RequestEventRow, SupportRequestRow } from "../../db/tables/requests.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { isEmailIdentifier } from "../../domain/identifier.ts";
import { createValidationError } from "../../http/errors.ts";
import { publishRequestChange } from "../../realtime/publish.ts";
import { lockExistingUser } from "../users/lockExistingUser.ts";
import { notifyCoordinators } from "../notifications/service.ts";
import { createRequestNotFoundError } from "./access.ts";
import { getRequestDetail } from "./detailService.ts";
import { insertEvent } from "./eventRepository.ts";
import { findRequest, insertRequestIfAbsent } from "./repository.ts";
import type { CreateRequestBody, RequestDetail } from "./schemas.ts";
import { assertBelowOpenRequestLimit } from "./transitions.ts";

function resolveContactPhone(
  user: UserRow,
  { contactChannel, contactPhone }: CreateRequestBody,
): string | null {
  if (contactChannel === "in_app") return null;
  if (contactPhone) return contactPhone;
  if (!isEmailIdentifier(user.authId)) return user.authId;
  throw createValidationError({
    contactPhone: `is required for contactChannel ${contactChannel} when the account has no phone number`,
  });
}

export async function submitRequest(
  context: AppContext,
  user: UserRow,
  body: CreateRequestBody,
): Promise<{ request: RequestDetail; isCreated: boolean }> {
  const change = await runTransaction(context.database, async (transaction) => {
    await lockExistingUser(transaction, user.id);
    // A replay. `getRequestDetail` rejects it below when the id is another user's.
    if (await findRequest(transaction, body.id)) return null;

    const now = context.clock.now();
    const request: SupportRequestRow = {
      ...body,
      userId: user.id,
      contactPhone: resolveContactPhone(user, body),
      state: "submitted",
      advisorId: null,
      createdAt: now,
      updatedAt: now,
      waitingSince: now,
      resolvedAt: null,
    };
    await assertBelowOpenRequestLimit(transaction, user.id);
    if (!(await insertRequestIfAbsent(transaction, request))) throw createRequestNotFoundError();

    const event: RequestEventRow = {
      id: randomUUID(),
      requestId: request.id,
      fromState: null,
      toState: "submitted",
      actorId: user.id,
      at: now,
    };
    await insertEvent(transaction, event);
    return { request, event };
  });

  if (change) {
    publishRequestChange(context, change);
    notifyCoordinators(context);
  }
  return { request: await getRequestDetail(context, user, body.id), isCreated: change !== null };
}
