import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  colors,
  Column,
  Divider,
  getTint,
  IconLabel,
  radii,
  spacing,
  Text,
  useIsLargeText,
} from "../../design-system";
import { useFormatters } from "../../i18n/useFormatters";
import type { QueuedWrite } from "../../offline/queuedWrite";

interface DeliveryProps {
  isOwn: boolean;
  createdAt: string;
  /** Undefined once the server has confirmed the content. */
  writeStatus: QueuedWrite["status"] | undefined;
}

function DeliveryStatus({ isOwn, createdAt, writeStatus }: DeliveryProps): ReactElement {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(createdAt);
  if (writeStatus === "pending")
    return <IconLabel icon="cloud-upload-outline" label={t("common.writeStatus.pending")} />;
  if (writeStatus)
    return <IconLabel icon="alert-circle" tone="danger" label={t("common.writeStatus.failed")} />;
  if (isOwn) return <IconLabel icon="checkmark" label={t("support.thread.sent", { time })} />;
  return (
    <Text variant="caption" tone="secondary">
      {time}
    </Text>
  );
}

interface BubbleProps extends DeliveryProps {
  isNote?: boolean;
  isWide?: boolean;
  /** Rendered under the delivery status. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Bubble({
  isNote = false,
  isWide = false,
  actions,
  children,
  ...delivery
}: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const messageStyle = delivery.isOwn ? styles.own : styles.received;
  return (
    <Column
      gap="xs"
      style={[
        styles.bubble,
        isLargeText && styles.largeTextBubble,
        isNote ? styles.note : messageStyle,
        isWide && styles.wide,
      ]}
    >
      {isNote && (
        <IconLabel icon="lock-closed" tone="violet" label={t("support.thread.noteLabel")} />
      )}
      {children}
      {/* "Sent" on a note would suggest that the beneficiary received it. */}
      <DeliveryStatus {...delivery} isOwn={delivery.isOwn && !isNote} />
      {actions ? (
        <Column gap="sm" style={styles.actions}>
          <Divider />
          {actions}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "84%",
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  largeTextBubble: { maxWidth: "94%" },
  own: {
    alignSelf: "flex-end",
    borderBottomRightRadius: spacing.xs,
    borderColor: getTint("accent", 0.3),
    backgroundColor: getTint("accent", 0.12),
  },
  received: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  note: {
    maxWidth: "100%",
    borderStyle: "dashed",
    borderColor: colors.violet,
    backgroundColor: getTint("violet", 0.1),
  },
  actions: { paddingVertical: spacing.xs },
  wide: { width: "94%", maxWidth: "94%" },
});
