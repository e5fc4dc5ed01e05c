import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, getTint, radii, spacing, type Tone } from "../tokens";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Put it in a `Row`, which gives it the width of its label. */
export function Badge({ label, tone = "secondary", icon }: BadgeProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: getTint(tone) }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** An icon and a short text, such as a town or a deadline. */
export function IconLabel({
  label,
  tone = "secondary",
  icon,
}: BadgeProps & { icon: IconName }): ReactElement {
  return (
    <Row gap="xs" style={styles.iconLabel}>
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** The badge overlaps an icon, which does not scale with the text. */
const MAX_COUNT_FONT_SCALE = 1.3;

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="small" tone="onAccent" maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: 5, borderRadius: radii.input },
  iconLabel: { flexShrink: 1 },
  count: {
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: spacing.xs + 1,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
