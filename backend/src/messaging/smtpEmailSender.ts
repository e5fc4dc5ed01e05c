import { createTransport, type Transporter } from "nodemailer";
import { DELIVERY_TIMEOUT_MS, type EmailMessage, type EmailSender } from "./senders.ts";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

export class SmtpEmailSender implements EmailSender {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, from: string, timeoutMs: number = DELIVERY_TIMEOUT_MS) {
    // With a URL, nodemailer reads its options from the query string; values already there take precedence.
    const url = new URL(smtpUrl);
    const defaults = {
      requireTLS: !LOOPBACK_HOSTS.includes(url.hostname),
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    };
    for (const [name, value] of Object.entries(defaults)) {
      if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
    }
    this.transporter = createTransport(url.href, { from });
  }

  async sendEmail({ to, subject, text }: EmailMessage): Promise<void> {
    // The object form keeps `to` from being parsed as an address list.
    await this.transporter.sendMail({ to: { name: "", address: to }, subject, text });
  }
}
