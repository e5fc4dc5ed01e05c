import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../../api/types";
import { APPLICATION_STATUS_APPEARANCES } from "../../../components/applications/statusAppearances";
import {
  Card,
  colors,
  Column,
  radii,
  Row,
  SectionTitle,
  spacing,
  Text,
  useIsLargeText,
} from "../../../design-system";
import { useFormatters } from "../../../i18n/useFormatters";

/** `history` is oldest first; the timeline shows the newest entry on top. */
export function HistoryTimeline({
  history,
}: {
  history: Schemas["ApplicationHistoryEntry"][];
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <Column gap="md">
      <SectionTitle title={t("tracker.history.title")} />
      <Card style={styles.card}>
        <View role="list">
          {[...history].reverse().map(({ status, at }, index) => (
            <Row key={history.length - index} accessible role="listitem" gap="md">
              <View style={styles.track}>
                <View style={[styles.line, index > 0 && styles.visibleLine]} />
                <View
                  style={[
                    styles.marker,
                    { backgroundColor: colors[APPLICATION_STATUS_APPEARANCES[status].tone] },
                  ]}
                />
                <View style={[styles.line, index < history.length - 1 && styles.visibleLine]} />
              </View>
              <Column fill style={[styles.entry, !isLargeText && styles.inlineEntry]}>
                <Text fill={!isLargeText} variant={index === 0 ? "bodyMedium" : "body"}>
                  {t(`tracker.history.${status}`)}
                </Text>
                <Text variant="caption" tone="secondary">
                  {formatRelativeDay(at)}
                </Text>
              </Column>
            </Row>
          ))}
        </View>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  track: { alignSelf: "stretch", alignItems: "center", gap: spacing.xs },
  line: { flex: 1, width: 2 },
  visibleLine: { backgroundColor: colors.borderStrong },
  marker: { width: 12, height: 12, borderRadius: radii.full },
  entry: { paddingVertical: spacing.sm },
  inlineEntry: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
