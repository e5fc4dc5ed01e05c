import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type FlatList } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Screen, spacing } from "../../design-system";
import { isRequestActive } from "../../domain/requestState";
import { useRequestRoom } from "../../hooks/realtime/useRequestRoom";
import { useMarkThreadRead } from "../../hooks/requests/useMarkThreadRead";
import type { RequestDetail } from "../../hooks/requests/useRequestDetail";
import { useThread, type ThreadMessage } from "../../hooks/requests/useThread";
import { StatusNotices } from "../StatusNotices";
import { Composer } from "./Composer";
import { ComposerModeSwitch } from "./ComposerModeSwitch";
import { MessageList } from "./MessageList";
import { PendingActionNotice } from "./PendingActionNotice";

interface ThreadLayoutProps {
  request: RequestDetail;
  fetchedAt: number;
  header: ReactNode;
  /** The card above the messages; hidden while the keyboard is open. */
  summary: ReactNode;
  /** When false, `summary` scrolls with the messages. */
  isSummaryFixed: boolean;
  /** Shown after the newest message: what the state means, and the action that it calls for. */
  status: ReactNode;
}

/** The live thread and its composer, for every role. */
export function ThreadLayout({
  request,
  fetchedAt,
  header,
  summary,
  isSummaryFixed,
  status,
}: ThreadLayoutProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const [isNoteSelected, setIsNoteSelected] = useState(false);
  const thread = useThread(request);
  useRequestRoom(request.id, !request.creationWrite && isRequestActive(request));
  useMarkThreadRead(request, thread);

  const canReply = request.allowedActions.includes("reply");
  const canAddNote = request.allowedActions.includes("add_note");

  return (
    <Screen
      header={
        <>
          {header}
          {!isKeyboardVisible && <StatusNotices updatedAt={fetchedAt} />}
        </>
      }
      footer={
        (canReply || canAddNote) && (
          <>
            {canReply && canAddNote && (
              <ComposerModeSwitch isNote={isNoteSelected} onChange={setIsNoteSelected} />
            )}
            <Composer
              requestId={request.id}
              isNote={isNoteSelected || !canReply}
              onQueued={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
            />
          </>
        )
      }
    >
      {isSummaryFixed && !isKeyboardVisible && <View style={styles.summary}>{summary}</View>}
      <MessageList
        listRef={listRef}
        request={request}
        thread={thread}
        leading={!isSummaryFixed && !isKeyboardVisible && summary}
        trailing={
          <>
            {status}
            <PendingActionNotice requestId={request.id} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
