const DEV_SERVER_PORT = 3000;

interface ApiUrlSources {
  /** The value of EXPO_PUBLIC_API_URL. */
  configuredUrl: string | undefined;
  /** Metro's `host:port` in Expo Go. A native debug build, like a release build, has none. */
  metroHost: string | undefined;
  isRelease: boolean;
}

/** In development the address defaults to Metro's machine. A release build requires an HTTPS address. */
export function resolveApiUrl({ configuredUrl, metroHost, isRelease }: ApiUrlSources): string {
  const url = configuredUrl?.trim().replace(/\/+$/, "") ?? "";
  if (isRelease && !url.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build; got "${url}".`,
    );
  }
  const hostname = metroHost?.replace(/:\d+$/, "") ?? "localhost";
  return url || `http://${hostname}:${DEV_SERVER_PORT}`;
}
