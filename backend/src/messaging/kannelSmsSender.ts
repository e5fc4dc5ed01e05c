import { DELIVERY_TIMEOUT_MS, type SmsMessage, type SmsSender } from "./senders.ts";

const ACCEPTED_STATUS = 202;
/** The default GSM alphabet lacks â, ê, î, ô and û. */
const UCS2_CODING = "2";

/** Sends through a Kannel gateway. The request URL holds the password and the text, so it must never be logged. */
export class KannelSmsSender implements SmsSender {
  /** `gatewayUrl` is the sendsms address with its `username`, `password` and `from` parameters. */
  constructor(
    private readonly gatewayUrl: string,
    private readonly timeoutMs: number = DELIVERY_TIMEOUT_MS,
  ) {}

  async sendSms({ to, text }: SmsMessage): Promise<void> {
    const url = new URL(this.gatewayUrl);
    url.searchParams.set("to", to);
    url.searchParams.set("text", text);
    url.searchParams.set("coding", UCS2_CODING);
    url.searchParams.set("charset", "UTF-8");

    const response = await fetch(url, {
      redirect: "error",
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    await response.body?.cancel();
    if (response.status !== ACCEPTED_STATUS) {
      // The logger keeps `code` and drops the message.
      throw Object.assign(new Error(`Kannel answered with status ${response.status}.`), {
        code: `KANNEL_${response.status}`,
      });
    }
  }
}
