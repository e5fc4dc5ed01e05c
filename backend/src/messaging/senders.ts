/** Shorter than the app's request timeout, so that the user gets `delivery_failed`. */
export const DELIVERY_TIMEOUT_MS = 8000;

export interface SmsMessage {
  /** An E.164 phone number. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(message: SmsMessage): Promise<void>;
}

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  sendEmail(message: EmailMessage): Promise<void>;
}
