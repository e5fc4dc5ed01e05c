import type { AppContext } from "../context.ts";
import { isEmailIdentifier } from "../domain/identifier.ts";
import { ApiError } from "../http/errors.ts";
import { consumeRateLimit } from "../http/rateLimit.ts";

export interface MessageContent {
  /** At most 70 characters, the size of one UCS-2 SMS part. */
  smsText: string;
  emailSubject: string;
  emailText: string;
}

const DAY_SECONDS = 86_400;

async function sendSmsWithinDailyLimit(
  context: AppContext,
  to: string,
  text: string,
): Promise<void> {
  if (!context.smsSender) throw new ApiError("service_unavailable", "KANNEL_URL is not set.");
  const dailyLimit = {
    name: "sms-daily",
    maxCount: context.settings.smsDailyLimit,
    windowSeconds: DAY_SECONDS,
  };
  await consumeRateLimit(context, dailyLimit, "all");
  await context.smsSender.sendSms({ to, text });
}

/** Sends an e-mail or an SMS, depending on the form of `recipient`. Throws `delivery_failed`. */
export async function deliverMessage(
  context: AppContext,
  recipient: string,
  content: MessageContent,
): Promise<void> {
  const isEmail = isEmailIdentifier(recipient);
  try {
    if (isEmail)
      await context.emailSender.sendEmail({
        to: recipient,
        subject: content.emailSubject,
        text: content.emailText,
      });
    else await sendSmsWithinDailyLimit(context, recipient, content.smsText);
  } catch (cause) {
    throw new ApiError("delivery_failed", `The ${isEmail ? "e-mail" : "SMS"} could not be sent.`, {
      cause,
    });
  }
}
