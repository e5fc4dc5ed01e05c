import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row, spacing, Text } from "../design-system";

interface TitleLineProps {
  title: string;
  /** Follows the title, on the next line when both do not fit. */
  trailing?: ReactNode;
}

export function TitleLine({ title, trailing }: TitleLineProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.line}>
      <Text variant="heading">{title}</Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { columnGap: spacing.sm } });
