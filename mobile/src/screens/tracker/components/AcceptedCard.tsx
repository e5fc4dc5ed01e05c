import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Gradient, Icon, radii, spacing, Text } from "../../../design-system";
import { Confetti } from "./Confetti";

export function AcceptedCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isHighlighted>
      <Column align="center" style={styles.drawing}>
        <Confetti />
        <Gradient name="accent" style={styles.badge}>
          <Icon name="trophy" size={30} tone="onAccent" />
        </Gradient>
      </Column>
      <Column gap="xs">
        <Text variant="title" role="heading" align="center">
          {t("tracker.accepted.title")}
        </Text>
        <Text tone="secondary" align="center">
          {t("tracker.accepted.message")}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { paddingVertical: spacing.xxl },
  badge: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
