import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column, InitialsAvatar, Row, spacing, Text } from "../../../design-system";

interface PersonRowProps {
  title: string;
  /** Null shows a person icon in place of initials. */
  avatarName: string | null;
  /** Follows the title, on the next line when both do not fit. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** An avatar beside a name and its details: the content of each card in the staff lists. */
export function PersonRow({ title, avatarName, trailing, children }: PersonRowProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <InitialsAvatar name={avatarName} />
      <Column gap="xs" fill>
        <View style={styles.titleLine}>
          <Text variant="heading">{title}</Text>
          {trailing}
        </View>
        {children}
      </Column>
    </Row>
  );
}

export function BadgeRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={styles.badges}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  badges: { gap: 6, marginTop: spacing.xs },
});
