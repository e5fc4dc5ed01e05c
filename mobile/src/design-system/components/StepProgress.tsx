import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../tokens";
import { Gradient } from "./Gradient";
import { Row } from "./Layout";
import { Text } from "./Text";

interface StepProgressProps {
  /** Counted from 1. */
  step: number;
  stepCount: number;
  hasCounter?: boolean;
}

export function StepProgress({
  step,
  stepCount,
  hasCounter = true,
}: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      gap="md"
      accessible
      role="progressbar"
      aria-label={t("common.stepProgress", { step, stepCount })}
    >
      <Row gap="xs" fill>
        {Array.from({ length: stepCount }, (_, index) =>
          index < step ? (
            <Gradient key={index} name="accent" style={styles.segment} />
          ) : (
            <View key={index} style={styles.segment} />
          ),
        )}
      </Row>
      {hasCounter && <Text variant="captionMedium">{`${step} / ${stepCount}`}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 5, borderRadius: radii.full, backgroundColor: colors.surfaceStrong },
});
