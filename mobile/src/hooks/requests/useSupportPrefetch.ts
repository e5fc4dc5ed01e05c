import { useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import type { Schemas } from "../../api/types";
import { questionnaireResultsQuery } from "../questionnaires/queries";
import { useConfig } from "../useConfig";
import { useIsOnline } from "../useIsOnline";
import { createRequestDetailQuery, createThreadQuery, ownRequestsQuery } from "./queries";

/** Bounds the data used after a sign-in; an older request is stored when it is opened. */
const PREFETCHED_REQUEST_COUNT = 10;

function prefetchIfChanged(queryClient: QueryClient, summary: Schemas["RequestSummary"]): void {
  const detailQuery = createRequestDetailQuery(summary.id);
  const detail = queryClient.getQueryData(detailQuery.queryKey);
  if (detail?.updatedAt !== summary.updatedAt)
    void queryClient.prefetchQuery({ ...detailQuery, staleTime: 0 });

  const threadQuery = createThreadQuery(queryClient, summary.id);
  const thread = queryClient.getQueryData(threadQuery.queryKey);
  if (thread?.items[0]?.id !== summary.lastMessage?.id)
    void queryClient.prefetchQuery({ ...threadQuery, staleTime: 0 });
}

/** Stores what Support needs offline before it is opened: emergency numbers, results and threads. */
export function useSupportPrefetch(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data: list, dataUpdatedAt } = useQuery(ownRequestsQuery);
  useConfig();
  useQuery(questionnaireResultsQuery);

  // `dataUpdatedAt` also changes after a 304, which retries a failed prefetch.
  useEffect(() => {
    if (!isOnline || !list) return;
    for (const summary of list.items.slice(0, PREFETCHED_REQUEST_COUNT))
      prefetchIfChanged(queryClient, summary);
  }, [dataUpdatedAt, isOnline, list, queryClient]);
}
