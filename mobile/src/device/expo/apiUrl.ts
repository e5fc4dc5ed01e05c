const DEV_SERVER_PORT = 3000;

interface ApiUrlSources {
  /** The value of EXPO_PUBLIC_API_URL. */
  configuredUrl: string | undefined;
  /** Metro's `host:port`; undefined in a release build. */
  metroHost: string | undefined;
}

/** Under Metro the address defaults to Metro's machine. A release build requires an HTTPS address. */
export function resolveApiUrl({ configuredUrl, metroHost }: ApiUrlSources): string {
  const url = configuredUrl?.trim().replace(/\/+$/, "");
  if (metroHost) return url || `http://${metroHost.replace(/:\d+$/, "")}:${DEV_SERVER_PORT}`;
  if (!url?.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build; got "${url ?? ""}".`,
    );
  }
  return url;
}
