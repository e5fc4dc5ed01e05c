import type { EmailMessage, EmailSender, SmsMessage, SmsSender } from "../src/messaging/senders.ts";

/** Passes each SMS to `onMessage` and sends nothing. */
export class FakeSmsSender implements SmsSender {
  constructor(private readonly onMessage: (message: SmsMessage) => void) {}

  async sendSms(message: SmsMessage): Promise<void> {
    this.onMessage(message);
  }
}

/** Passes each e-mail to `onMessage` and sends nothing. */
export class FakeEmailSender implements EmailSender {
  constructor(private readonly onMessage: (message: EmailMessage) => void) {}

  async sendEmail(message: EmailMessage): Promise<void> {
    this.onMessage(message);
  }
}
