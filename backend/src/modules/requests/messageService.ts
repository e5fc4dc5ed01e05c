import type { AppContext } from "../../context.ts";
import { runTransaction, type Executor, type Transaction } from "../../db/connection.ts";
import type { SupportRequestRow } from "../../db/tables/requests.ts";
import type { UserRow } from "../../db/tables/users.ts";
import type { Language } from "../../domain/enums.ts";
import { ApiError } from "../../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { publishInternalNote, publishMessage } from "../../realtime/publish.ts";
import { notifyAdvisor, notifyBeneficiary } from "../notifications/service.ts";
import { findUserById } from "../users/repository.ts";
import { getReadableRequest, lockReadableRequest } from "./access.ts";
import { isActionAllowedForRole, isActionAllowedOnRequest } from "./allowedActions.ts";
import { findMessage, insertMessageIfAbsent } from "./messageRepository.ts";
import type { CreateMessageBody, RequestMessage } from "./schemas.ts";
import { createMessageNotFoundError } from "./threadService.ts";
import { applyTrigger, type RequestChange } from "./transitions.ts";

export const MESSAGE_RATE_LIMIT: RateLimit = {
  name: "request-messages",
  maxCount: 60,
  windowSeconds: 60,
};

const CALL_MESSAGE_BODY: Record<Language, string> = {
  fr: "Nous avons parlé de votre demande au téléphone. Écrivez-moi ici si vous avez besoin d’autre chose.",
  en: "We talked about your request on the phone. Write to me here if you need anything else.",
};

interface MessageInput {
  id: string;
  requestId: string;
  body: string;
  action: "reply" | "record_call" | "add_note";
}

interface PostedMessage {
  message: RequestMessage;
  isCreated: boolean;
}

async function findReplayedMessage(
  executor: Executor,
  author: UserRow,
  { id, requestId }: MessageInput,
): Promise<RequestMessage | undefined> {
  const message = await findMessage(executor, id);
  if (message && (message.authorId !== author.id || message.requestId !== requestId))
    throw createMessageNotFoundError();
  return message;
}

async function storeMessage(
  transaction: Transaction,
  author: UserRow,
  request: SupportRequestRow,
  message: RequestMessage,
): Promise<RequestChange> {
  if (!(await insertMessageIfAbsent(transaction, message))) throw createMessageNotFoundError();
  // An internal note leaves the request's row untouched, so the beneficiary cannot detect it.
  if (message.internal) return { request, event: null };
  const trigger = author.role === "advisor" ? "advisor_reply" : "beneficiary_message";
  return applyTrigger(transaction, request, { trigger, actorId: author.id, at: message.createdAt });
}

function dispatchMessageEvents(
  context: AppContext,
  author: UserRow,
  message: RequestMessage,
  change: RequestChange,
): void {
  if (message.internal) {
    publishInternalNote(context, message, change.request);
    return;
  }
  publishMessage(context, message, change);
  if (author.role === "advisor") notifyBeneficiary(context, change.request);
  else notifyAdvisor(context, change.request);
}

async function createMessage(
  context: AppContext,
  author: UserRow,
  input: MessageInput,
): Promise<PostedMessage> {
  const { database, clock } = context;
  const { action, ...fields } = input;
  await getReadableRequest(database, author, input.requestId);
  if (!isActionAllowedForRole(action, author.role)) {
    throw new ApiError("forbidden", `Action ${action} is not available to role ${author.role}.`);
  }
  const isReplay = (await findReplayedMessage(database, author, input)) !== undefined;
  if (!isReplay) await consumeRateLimit(context, MESSAGE_RATE_LIMIT, author.id);

  const { message, change } = await runTransaction(database, async (transaction) => {
    const request = await lockReadableRequest(transaction, author, input.requestId);
    const replayedMessage = await findReplayedMessage(transaction, author, input);
    if (replayedMessage) return { message: replayedMessage, change: null };
    if (!isActionAllowedOnRequest(action, request)) {
      throw new ApiError(
        "invalid_transition",
        `The request (state ${request.state}) does not accept action ${action}.`,
      );
    }
    const newMessage = {
      ...fields,
      authorId: author.id,
      authorName: author.staffName,
      internal: action === "add_note",
      createdAt: clock.now(),
    };
    return {
      message: newMessage,
      change: await storeMessage(transaction, author, request, newMessage),
    };
  });

  if (change) dispatchMessageEvents(context, author, message, change);
  return { message, isCreated: change !== null };
}

export function postMessage(
  context: AppContext,
  author: UserRow,
  requestId: string,
  { id, body, internal }: CreateMessageBody,
): Promise<PostedMessage> {
  return createMessage(context, author, {
    id,
    requestId,
    body,
    action: internal ? "add_note" : "reply",
  });
}

/** Posts a standard reply in the beneficiary's language, for help that was given by phone. */
export async function recordCall(
  context: AppContext,
  advisor: UserRow,
  requestId: string,
  messageId: string,
): Promise<PostedMessage> {
  const { userId } = await getReadableRequest(context.database, advisor, requestId);
  const owner = userId ? await findUserById(context.database, userId) : undefined;
  const body = CALL_MESSAGE_BODY[(owner ?? advisor).language];
  return createMessage(context, advisor, { id: messageId, requestId, body, action: "record_call" });
}
