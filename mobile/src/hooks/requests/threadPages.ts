import type { Schemas } from "../../api/types";

/** Consecutive messages, newest first, and the cursor of the messages before them. */
export type Thread = Schemas["RequestMessagePage"];

/** Keeps the older messages of `thread` only when `newestPage` overlaps them, so the result has no gap. */
export function mergeNewestPage(thread: Thread | undefined, newestPage: Thread): Thread {
  if (!thread || newestPage.nextCursor === null) return newestPage;
  const oldestFetchedId = newestPage.items.at(-1)?.id;
  const overlapIndex = thread.items.findIndex(({ id }) => id === oldestFetchedId);
  if (overlapIndex === -1) return newestPage;
  return {
    items: [...newestPage.items, ...thread.items.slice(overlapIndex + 1)],
    nextCursor: thread.nextCursor,
  };
}

/** Ignores `olderPage` when `thread` was replaced while the page for `cursor` was loading. */
export function appendOlderPage(thread: Thread, cursor: string, olderPage: Thread): Thread {
  if (thread.nextCursor !== cursor) return thread;
  return { items: [...thread.items, ...olderPage.items], nextCursor: olderPage.nextCursor };
}

/** A sent message arrives twice, in the response and on the socket; it is added once. */
export function prependMessage(thread: Thread, message: Schemas["RequestMessage"]): Thread {
  if (thread.items.some(({ id }) => id === message.id)) return thread;
  return { ...thread, items: [message, ...thread.items] };
}
