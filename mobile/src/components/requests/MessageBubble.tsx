import { memo, type ReactElement } from "react";
import { Text } from "../../design-system";
import type { ThreadMessage } from "../../hooks/requests/useThread";
import { useSession } from "../../hooks/useSession";
import { UnsentWriteActions } from "../sync/UnsentWriteActions";
import { Bubble } from "./Bubble";

interface MessageBubbleProps {
  message: ThreadMessage;
  advisorId: string | null;
}

export const MessageBubble = memo(function MessageBubble({
  message: { authorId, authorName, body, internal, createdAt, write },
  advisorId,
}: MessageBubbleProps): ReactElement {
  const { userId, role } = useSession();
  const isOwn = authorId === userId;
  const isAuthorInHeader = role === "beneficiary" && authorId === advisorId;
  const isUnsent = write !== undefined && write.status !== "pending";

  return (
    <Bubble
      isOwn={isOwn}
      isNote={internal}
      isWide={isUnsent}
      actions={isUnsent && <UnsentWriteActions write={write} />}
      createdAt={createdAt}
      writeStatus={write?.status}
    >
      {authorName && !isOwn && !isAuthorInHeader ? (
        <Text variant="captionMedium" tone="info">
          {authorName}
        </Text>
      ) : null}
      <Text selectable>{body}</Text>
    </Bubble>
  );
});
