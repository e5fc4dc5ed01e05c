import { onlineManager, QueryClient } from "@tanstack/react-query";
import { isConnectionError } from "../api/errors";

const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always` fails a request made offline; the default would leave it, and its spinner, waiting.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount === 0 && isConnectionError(error) && onlineManager.isOnline(),
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
