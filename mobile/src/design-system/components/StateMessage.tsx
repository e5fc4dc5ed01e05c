import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../tokens";
import { useIsShortWindow } from "../useIsShortWindow";
import { Button } from "./Button";
import { Illustration, type IllustrationProps } from "./Illustration";
import { Column } from "./Layout";
import type { Action } from "./Notice";
import { Text } from "./Text";

const COMPACT_SCALE = 0.55;

interface StateMessageProps extends IllustrationProps {
  title: string;
  message: string;
  action?: Action;
}

/** An empty or error state: a drawing, a title, one sentence and one action. */
export function StateMessage({
  shape,
  icon,
  title,
  message,
  action,
}: StateMessageProps): ReactElement {
  const isCompact = useIsShortWindow();
  return (
    <Column gap="lg" align="center" style={[styles.container, isCompact && styles.compact]}>
      <Illustration shape={shape} icon={icon} scale={isCompact ? COMPACT_SCALE : 1} />
      <Column gap="sm">
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button isCompact label={action.label} onPress={action.onPress} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingTop: 56, paddingBottom: spacing.xl },
  compact: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  action: { minWidth: 168, maxWidth: "100%" },
});
