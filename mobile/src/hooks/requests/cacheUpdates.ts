import { matchQuery, type QueryClient } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { isRequestActive } from "../../domain/requestState";
import { upsertCachedQuery } from "../upsertCachedQuery";
import {
  createRequestDetailQuery,
  createThreadQuery,
  ownRequestsQuery,
  REQUESTS_QUERY_KEY,
  SINGLE_REQUEST_QUERY_KEY,
} from "./queries";
import { prependMessage } from "./threadPages";

const TRANSITION_ACTIONS: Schemas["RequestDetail"]["allowedActions"] = [
  "cancel",
  "close",
  "resolve",
];

export async function cacheRequest(
  queryClient: QueryClient,
  request: Schemas["RequestDetail"],
): Promise<void> {
  await upsertCachedQuery(
    queryClient,
    createRequestDetailQuery(request.id),
    request,
    () => request,
  );
  await upsertCachedQuery(queryClient, ownRequestsQuery, { items: [] }, ({ items }) => ({
    items: [request, ...items.filter(({ id }) => id !== request.id)],
  }));
}

export function cacheMessage(
  queryClient: QueryClient,
  message: Schemas["RequestMessage"],
): Promise<void> {
  return upsertCachedQuery(
    queryClient,
    createThreadQuery(queryClient, message.requestId),
    { items: [], nextCursor: null },
    (thread) => prependMessage(thread, message),
  );
}

export function cacheStateChange(
  queryClient: QueryClient,
  { requestId, state, event }: Schemas["RequestStatePayload"],
): void {
  queryClient.setQueryData(createRequestDetailQuery(requestId).queryKey, (request) => {
    if (!request || request.events.some(({ id }) => id === event.id)) return request;
    // The transitions of the new state are unknown until the request is refetched.
    const allowedActions = request.allowedActions.filter(
      (action) => isRequestActive({ state }) && !TRANSITION_ACTIONS.includes(action),
    );
    return { ...request, state, allowedActions, events: [...request.events, event] };
  });
}

export function removeCachedRequest(queryClient: QueryClient, requestId: string): void {
  queryClient.removeQueries({ queryKey: [...SINGLE_REQUEST_QUERY_KEY, requestId] });
}

/**
 * Refetches every list and count, and the request with `requestId` (all requests when it is null).
 * Other requests are skipped because each staff read adds to the beneficiary's access log.
 */
export async function invalidateRequestQueries(
  queryClient: QueryClient,
  requestId: string | null,
): Promise<void> {
  if (requestId === null) return queryClient.invalidateQueries({ queryKey: [REQUESTS_QUERY_KEY] });

  const changedRequestFilter = { queryKey: [...SINGLE_REQUEST_QUERY_KEY, requestId] };
  // Invalidation does not restart a first fetch, whose response may predate the change.
  await queryClient.cancelQueries(changedRequestFilter);
  return queryClient.invalidateQueries({
    queryKey: [REQUESTS_QUERY_KEY],
    predicate: (query) =>
      matchQuery(changedRequestFilter, query) ||
      !matchQuery({ queryKey: SINGLE_REQUEST_QUERY_KEY }, query),
  });
}
