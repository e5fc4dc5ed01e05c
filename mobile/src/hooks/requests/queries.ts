import type { QueryClient } from "@tanstack/react-query";
import type { ConditionalResponse } from "../../api/client";
import {
  getFirstRequestPage,
  getNewestMessagePage,
  getRequest,
  listRequests,
} from "../../api/requests";
import type { Schemas } from "../../api/types";
import { createCachedQuery, type CachedQuery } from "../../offline/cachedQuery";
import { mergeNewestPage, type Thread } from "./threadPages";

/** The first element of the key of every query that a change to a request makes stale. */
export const REQUESTS_QUERY_KEY = "requests";

/** The prefix of the keys that continue with a request's id. */
export const SINGLE_REQUEST_QUERY_KEY = [REQUESTS_QUERY_KEY, "byId"];

/** An updated request moves to the first page, so that page's ETag validates the whole list. */
async function fetchOwnRequests(
  etag?: string,
): Promise<ConditionalResponse<Pick<Schemas["RequestPage"], "items">>> {
  const response = await getFirstRequestPage(etag);
  if (!response) return null;
  let page = response.body;
  const items = [...page.items];
  while (page.nextCursor) {
    page = await listRequests({ cursor: page.nextCursor });
    items.push(...page.items);
  }
  return { body: { items }, etag: response.etag };
}

/** A beneficiary's requests, latest update first. */
export const ownRequestsQuery = createCachedQuery([REQUESTS_QUERY_KEY, "own"], fetchOwnRequests);

export function createRequestDetailQuery(requestId: string): CachedQuery<Schemas["RequestDetail"]> {
  return createCachedQuery([...SINGLE_REQUEST_QUERY_KEY, requestId, "detail"], (etag) =>
    getRequest(requestId, etag),
  );
}

/** Holds every loaded page. Unlike an infinite query, it refetches only the newest one. */
export function createThreadQuery(
  queryClient: QueryClient,
  requestId: string,
): CachedQuery<Thread> {
  const queryKey = [...SINGLE_REQUEST_QUERY_KEY, requestId, "thread"];
  return createCachedQuery(queryKey, async (etag) => {
    const response = await getNewestMessagePage(requestId, etag);
    if (!response) return null;
    const thread = mergeNewestPage(queryClient.getQueryData<Thread>(queryKey), response.body);
    return { body: thread, etag: response.etag };
  });
}
