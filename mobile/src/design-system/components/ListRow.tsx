import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../tokens";
import { useIsLargeText } from "../useIsLargeText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Divider, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RowContentProps {
  label: string;
  hint?: string;
  icon?: IconName;
  /** Rendered in place of `icon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

function RowContent({
  label,
  hint,
  icon,
  leading,
  isDestructive = false,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  const hasIcon = icon !== undefined && !isLargeText;
  return (
    <>
      {leading ??
        (hasIcon && <Icon name={icon} size={21} tone={isDestructive ? "danger" : "accent"} />)}
      <Column fill>
        <Text variant="bodyMedium" tone={isDestructive ? "danger" : "primary"}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
        {isLargeText && children ? <Row style={styles.stackedValue}>{children}</Row> : null}
      </Column>
      {!isLargeText && children}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** Always spoken; shown unless `trailing` is given. */
  value?: string;
  trailing?: ReactNode;
}

export function ListRow({ onPress, value, trailing, ...content }: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={[content.label, content.hint, value].filter(Boolean).join(", ")}
      onPress={onPress}
      disabled={content.isDisabled}
      style={styles.row}
    >
      <RowContent {...content}>
        {trailing ??
          (value ? (
            <Text variant="caption" tone="secondary" style={!isLargeText && styles.inlineValue}>
              {value}
            </Text>
          ) : null)}
      </RowContent>
      <Icon name="chevron-forward" size={18} tone="tertiary" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a full-width touch target. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={content.label}
      accessibilityHint={content.hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      disabled={content.isDisabled}
      style={styles.row}
    >
      <RowContent {...content}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.input,
    paddingVertical: spacing.md,
  },
  stackedValue: { paddingTop: spacing.xs },
  inlineValue: { maxWidth: "40%", textAlign: "right" },
  track: { width: 48, padding: 3, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.secondary },
  thumbOn: { backgroundColor: colors.onAccent },
});
