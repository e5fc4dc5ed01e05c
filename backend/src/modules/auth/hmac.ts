import { createHmac } from "node:crypto";

/** Returns HMAC-SHA-256 as 64 hexadecimal characters. */
export function computeHmac(secret: string, text: string): string {
  return createHmac("sha256", secret).update(text).digest("hex");
}
