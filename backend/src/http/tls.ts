import type { IncomingMessage } from "node:http";
import proxyAddress from "proxy-addr";

/** The function form of Express's `trust proxy` setting. */
export type ProxyTrust = (address: string, hopIndex: number) => boolean;

/** `value` is `true`, `false`, a hop count, or a comma-separated list of addresses and subnets. */
export function parseProxyTrust(value: string): ProxyTrust {
  if (value === "true" || value === "false") return () => value === "true";
  if (/^\d+$/.test(value)) return (_address, hopIndex) => hopIndex < Number(value);
  return proxyAddress.compile(value.split(",").map((subnet) => subnet.trim()));
}

/** Takes a Node request, not an Express one, because Socket.IO handshakes bypass Express. */
export function isForwardedOverTls(request: IncomingMessage, isTrustedProxy: ProxyTrust): boolean {
  return (
    isTrustedProxy(request.socket.remoteAddress ?? "", 0) &&
    request.headers["x-forwarded-proto"] === "https"
  );
}
