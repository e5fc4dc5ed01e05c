import { useEffect } from "react";
import { isWriteOf } from "../../offline/writeDefinition";
import { useIsAppActive } from "../realtime/useIsAppActive";
import { useEnqueueWrite } from "../useEnqueueWrite";
import { useIsReadOnly } from "../user/useCurrentUser";
import { useSession } from "../useSession";
import type { RequestDetail } from "./useRequestDetail";
import type { ThreadState } from "./useThread";
import { markReadWrite } from "./writes";

/** Moves the user's read marker to the newest loaded message while the app is in the foreground. */
export function useMarkThreadRead(
  { id: requestId, unreadCount }: RequestDetail,
  { messages, isComplete }: ThreadState,
): void {
  const { queue } = useSession();
  const enqueueMarker = useEnqueueWrite(markReadWrite);
  const isAppActive = useIsAppActive();
  const isReadOnly = useIsReadOnly();
  const messageId = messages.find((message) => !message.write)?.id;
  const isLoaded = isComplete || messageId !== undefined;
  const needsMarker = isAppActive && !isReadOnly && isLoaded && unreadCount > 0;

  useEffect(() => {
    if (!needsMarker) return;
    const isQueued = queue
      .getWrites()
      .filter((write) => isWriteOf(markReadWrite, write))
      .some(({ payload }) => payload.requestId === requestId && payload.messageId === messageId);
    if (!isQueued) void enqueueMarker({ requestId, messageId });
  }, [enqueueMarker, messageId, needsMarker, queue, requestId]);
}
