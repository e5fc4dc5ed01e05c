import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { getOlderMessagePage } from "../../api/requests";
import type { Schemas } from "../../api/types";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { useQueuedWrites } from "../useQueuedWrites";
import { useSession } from "../useSession";
import { createThreadQuery } from "./queries";
import { appendOlderPage } from "./threadPages";
import type { RequestDetail } from "./useRequestDetail";
import { sendMessageWrite } from "./writes";

export type ThreadMessage = Schemas["RequestMessage"] & {
  /** Set until the server has confirmed the message. */
  write?: QueuedWrite;
};

export interface ThreadState {
  /** Newest first, queued messages included. */
  messages: ThreadMessage[];
  /** False while the server has messages that are not loaded. */
  isComplete: boolean;
  /** Why the last attempt to load missing messages failed. */
  loadError: Error | null;
  loadMore: () => void;
}

export function useThread({
  id: requestId,
  creationWrite,
  lastMessage,
}: RequestDetail): ThreadState {
  const { userId, role } = useSession();
  const queryClient = useQueryClient();
  const threadQuery = createThreadQuery(queryClient, requestId);
  const query = useQuery({ ...threadQuery, enabled: !creationWrite });
  const writes = useQueuedWrites(
    sendMessageWrite,
    ({ payload }) => payload.requestId === requestId,
  );
  const olderPageMutation = useMutation({
    mutationFn: (cursor: string) => getOlderMessagePage(requestId, cursor),
    onSuccess(page, cursor) {
      queryClient.setQueryData(
        threadQuery.queryKey,
        (cachedThread) => cachedThread && appendOlderPage(cachedThread, cursor, page),
      );
    },
  });
  const thread = query.data;

  const messages = useMemo(() => {
    const confirmedMessages = thread?.items ?? [];
    const queuedMessages = writes
      .filter(({ payload }) => !confirmedMessages.some(({ id }) => id === payload.id))
      .map((write) => ({
        ...write.payload,
        internal: write.payload.internal ?? false,
        authorId: userId,
        authorName: null,
        createdAt: write.createdAt,
        write,
      }));
    return [...queuedMessages.reverse(), ...confirmedMessages];
  }, [thread, userId, writes]);

  if (!thread) {
    return {
      messages,
      // `lastMessage` ignores internal notes, so it proves an empty thread only to a beneficiary.
      isComplete: role === "beneficiary" && lastMessage === null,
      loadError: query.isFetching ? null : query.error,
      loadMore: () => void query.refetch(),
    };
  }
  return {
    messages,
    isComplete: thread.nextCursor === null,
    loadError: olderPageMutation.error,
    loadMore() {
      if (thread.nextCursor && !olderPageMutation.isPending)
        olderPageMutation.mutate(thread.nextCursor);
    },
  };
}
