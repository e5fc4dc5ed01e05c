import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { getTint, radii, sizes, spacing, type Tone } from "../tokens";
import { useAnnouncement } from "../useAnnouncement";
import { useIsLargeText } from "../useIsLargeText";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  /** Makes the whole notice a button. */
  action?: Action;
  /** Announces `message` to screen readers; for errors. */
  isAlert?: boolean;
}

export function Notice({
  message,
  icon,
  tone = "teal",
  action,
  isAlert = false,
}: NoticeProps): ReactElement {
  useAnnouncement(isAlert ? message : undefined);
  const isLargeText = useIsLargeText();
  const content = (
    <Row
      gap="md"
      role={isAlert ? "alert" : undefined}
      style={[
        styles.notice,
        { borderColor: getTint(tone, 0.32), backgroundColor: getTint(tone, 0.11) },
      ]}
    >
      {!isLargeText && <Icon name={icon} tone={tone} />}
      <Column fill>
        <Text variant="caption">{message}</Text>
        {action && (
          <Text variant="captionMedium" style={styles.action}>
            {action.label}
          </Text>
        )}
      </Column>
    </Row>
  );
  if (!action) return content;
  return (
    <Touchable label={`${message} ${action.label}`} onPress={action.onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  action: { textDecorationLine: "underline" },
});
