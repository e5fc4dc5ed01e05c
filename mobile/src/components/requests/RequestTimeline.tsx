import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../api/types";
import {
  Card,
  colors,
  Column,
  getTint,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  useIsLargeText,
} from "../../design-system";
import { useFormatters } from "../../i18n/useFormatters";
import { REQUEST_STATE_APPEARANCES } from "../appearances";
import { buildTimelineSteps, type TimelineStep } from "./timelineSteps";

const MARKER_SIZE = 22;

function StepMarker({ step }: { step: TimelineStep }): ReactElement {
  if (step.status === "upcoming") return <View style={[styles.marker, styles.upcomingMarker]} />;
  const isCurrent = step.status === "current";
  const { icon, tone } = isCurrent
    ? REQUEST_STATE_APPEARANCES[step.state]
    : ({ icon: "checkmark", tone: "success" } as const);
  return (
    <View
      style={[
        styles.marker,
        { backgroundColor: colors[tone] },
        isCurrent && { boxShadow: `0 0 0 4px ${getTint(tone, 0.25)}` },
      ]}
    >
      <Icon name={icon} size={13} tone="onAccent" />
    </View>
  );
}

/** The line that leads to `step`; blank before the first step and after the last. */
function Connector({ step }: { step: TimelineStep | undefined }): ReactElement {
  const lineStyle = step?.status === "upcoming" ? styles.upcomingLine : styles.reachedLine;
  return <View style={[styles.connector, step && lineStyle]} />;
}

function StepLabel({ step }: { step: TimelineStep }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <>
      <Text
        variant="small"
        tone={step.status === "upcoming" ? "tertiary" : "primary"}
        align="center"
      >
        {t(`enums.requestState.${step.state}`)}
      </Text>
      {step.at ? (
        <Text variant="small" tone="secondary" align="center">
          {formatDay(step.at)}
        </Text>
      ) : null}
    </>
  );
}

export function RequestTimeline({ request }: { request: Schemas["RequestDetail"] }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isVertical = useIsLargeText();
  const steps = buildTimelineSteps(request);
  const label = [
    t("support.detail.currentState", { state: t(`enums.requestState.${request.state}`) }),
    ...steps.flatMap(({ state, at }) =>
      at ? `${t(`enums.requestState.${state}`)} ${formatDay(at, "long")}` : [],
    ),
  ].join(", ");

  return (
    <Card style={!isVertical && styles.horizontalCard}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={isVertical ? styles.vertical : styles.horizontal}
      >
        {steps.map((step, index) =>
          isVertical ? (
            <Row key={step.state} gap="md">
              <StepMarker step={step} />
              <Row fill wrap style={styles.inlineLabel}>
                <StepLabel step={step} />
              </Row>
            </Row>
          ) : (
            <Column key={step.state} fill>
              <Row style={styles.track}>
                <Connector step={index > 0 ? step : undefined} />
                <StepMarker step={step} />
                <Connector step={steps[index + 1]} />
              </Row>
              <StepLabel step={step} />
            </Column>
          ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  horizontalCard: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  horizontal: { flexDirection: "row" },
  vertical: { gap: spacing.sm },
  inlineLabel: { columnGap: spacing.md },
  track: { marginBottom: 6 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  upcomingMarker: { borderWidth: 2, borderColor: colors.borderStrong },
  connector: { flex: 1, height: 2 },
  reachedLine: { backgroundColor: colors.success },
  upcomingLine: { backgroundColor: colors.borderStrong },
});
