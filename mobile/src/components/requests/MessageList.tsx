import { isSameDay } from "date-fns/isSameDay";
import { useState, type ReactElement, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { colors, Column, IconButton, Notice, radii, spacing, Text } from "../../design-system";
import type { RequestDetail } from "../../hooks/requests/useRequestDetail";
import type { ThreadMessage, ThreadState } from "../../hooks/requests/useThread";
import { useFormatters } from "../../i18n/useFormatters";
import { DescriptionBubble } from "./DescriptionBubble";
import { MessageBubble } from "./MessageBubble";
import { ThreadSkeleton } from "./ThreadSkeleton";

/** Within this distance of the newest message, the list scrolls to show a new one. */
const AUTOSCROLL_THRESHOLD = 160;

function DaySeparator({ date }: { date: string }): ReactElement {
  const { formatRelativeDay } = useFormatters();
  return (
    <Text variant="caption" tone="secondary" align="center" role="heading">
      {formatRelativeDay(date, "long")}
    </Text>
  );
}

interface MessageListProps {
  listRef: RefObject<FlatList<ThreadMessage> | null>;
  request: RequestDetail;
  thread: ThreadState;
  /** Rendered before the request's description. */
  leading: ReactNode;
  /** Rendered after the newest message. */
  trailing: ReactNode;
}

/** The list is inverted, so it opens at the newest message and stays there when the keyboard resizes it. */
export function MessageList({
  listRef,
  request,
  thread: { messages, isComplete, loadError, loadMore },
  leading,
  trailing,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const [isScrolledUp, setIsScrolledUp] = useState(false);

  function renderMessage({ item, index }: { item: ThreadMessage; index: number }): ReactElement {
    const previousDate = (messages[index + 1] ?? request).createdAt;
    return (
      <Column gap="sm" style={styles.row}>
        {!isSameDay(previousDate, item.createdAt) && <DaySeparator date={item.createdAt} />}
        <MessageBubble message={item} advisorId={request.advisorId} />
      </Column>
    );
  }

  return (
    <Column fill>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        role="group"
        aria-label={t("support.thread.label")}
        data={messages}
        renderItem={renderMessage}
        ListHeaderComponent={
          <Column gap="sm" style={styles.row}>
            {trailing}
          </Column>
        }
        ListFooterComponent={
          <Column gap="sm">
            {leading}
            {/* Erasure empties the description. */}
            {request.description !== "" && (
              <>
                <DaySeparator date={request.createdAt} />
                <DescriptionBubble request={request} />
              </>
            )}
            {!isComplete && !loadError && <ThreadSkeleton />}
            {!isComplete && loadError && (
              <Notice
                icon="cloud-offline-outline"
                tone="warning"
                message={t("support.thread.loadFailed")}
                action={{ label: t("common.retry"), onPress: loadMore }}
              />
            )}
          </Column>
        }
        onEndReached={isComplete || loadError ? undefined : loadMore}
        onEndReachedThreshold={0.5}
        onScroll={(event) =>
          setIsScrolledUp(event.nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        }}
        // On Android, the text of a clipped row can no longer be selected.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <View style={styles.newestButton}>
          <IconButton
            icon="arrow-down"
            label={t("support.thread.showNewest")}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    // The end of an inverted list is its top.
    justifyContent: "flex-end",
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  row: { paddingTop: spacing.sm },
  newestButton: {
    position: "absolute",
    right: spacing.screen,
    bottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.sheet,
  },
});
