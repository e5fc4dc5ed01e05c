import type { AppContext } from "../../context.ts";
import type { SupportRequestRow } from "../../db/tables/requests.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { deliverMessage } from "../../messaging/deliverMessage.ts";
import { isActiveAdvisor } from "../staff/isActiveAdvisor.ts";
import { findActiveCoordinators } from "../staff/repository.ts";
import { findUserById } from "../users/repository.ts";
import { NOTIFICATION_MESSAGE } from "./notificationMessage.ts";
import { claimNotification } from "./repository.ts";

/** Nothing awaits `task`, so a slow or failed gateway cannot delay or fail the write that caused it. */
function runInBackground({ logger }: AppContext, task: () => Promise<unknown>): void {
  task().catch((error: unknown) => logger.error({ err: error }, "Notification failed"));
}

/** A failed delivery keeps its claim: after a timeout the gateway may still have sent the message. */
async function sendNotification(
  context: AppContext,
  user: UserRow,
  recipient: string,
): Promise<void> {
  const isClaimed = await claimNotification(context.database, user.id, context.clock.now());
  if (isClaimed) await deliverMessage(context, recipient, NOTIFICATION_MESSAGE[user.language]);
}

export function notifyCoordinators(context: AppContext): void {
  runInBackground(context, async () => {
    const coordinators = await findActiveCoordinators(context.database);
    await Promise.all(coordinators.map((user) => sendNotification(context, user, user.authId)));
  });
}

export function notifyAdvisor(context: AppContext, { advisorId }: SupportRequestRow): void {
  if (!advisorId) return;
  runInBackground(context, async () => {
    const advisor = await findUserById(context.database, advisorId);
    if (advisor && isActiveAdvisor(advisor))
      await sendNotification(context, advisor, advisor.authId);
  });
}

export function notifyBeneficiary(context: AppContext, request: SupportRequestRow): void {
  const { userId, contactChannel, contactPhone, notifyOnReply } = request;
  const prefersSms = contactChannel === "sms";
  if (!userId || !(prefersSms || notifyOnReply)) return;
  const smsRecipient = prefersSms && context.smsSender ? contactPhone : null;
  runInBackground(context, async () => {
    const owner = await findUserById(context.database, userId);
    if (owner) await sendNotification(context, owner, smsRecipient ?? owner.authId);
  });
}
