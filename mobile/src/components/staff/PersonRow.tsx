import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, InitialsAvatar, Row, spacing, useIsLargeText } from "../../design-system";
import { TitleLine } from "../TitleLine";

interface PersonRowProps {
  title: string;
  /** Null shows a person icon in place of initials. */
  avatarName: string | null;
  trailing?: ReactNode;
  children: ReactNode;
}

/** An avatar beside a name and its details: the content of each card in the staff lists. */
export function PersonRow({ title, avatarName, trailing, children }: PersonRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" align="flex-start">
      {!isLargeText && <InitialsAvatar name={avatarName} />}
      <Column gap="xs" fill>
        <TitleLine title={title} trailing={trailing} />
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

const styles = StyleSheet.create({ badges: { gap: 6, marginTop: spacing.xs } });
