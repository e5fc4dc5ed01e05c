import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "../../../api/constants";
import type { Schemas } from "../../../api/types";
import { PersonRow } from "../../../components/staff/PersonRow";
import {
  Badge,
  Button,
  Card,
  colors,
  Column,
  radii,
  Row,
  spacing,
  Text,
  type Tone,
} from "../../../design-system";
import { formatIdentifier } from "../../../domain/phoneNumber";
import { useFormatters } from "../../../i18n/useFormatters";

const URGENT_DAY_COUNT = 7;

interface DeletionCardProps {
  deletion: Schemas["PendingDeletion"];
  onErase: () => void;
}

function getUrgencyTone(remainingDayCount: number): Tone {
  if (remainingDayCount < 0) return "danger";
  return remainingDayCount <= URGENT_DAY_COUNT ? "warning" : "info";
}

export function DeletionCard({ deletion, onErase }: DeletionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { fullName, remainingDayCount, openRequestCount } = deletion;
  const tone = getUrgencyTone(remainingDayCount);
  const elapsedPercent = Math.min(
    100,
    100 - (100 * remainingDayCount) / LIMITS.deletionDeadlineDays,
  );

  function getDeadlineLabel(): string {
    if (remainingDayCount < 0)
      return t("deletions.list.overdueDays", { count: -remainingDayCount });
    if (remainingDayCount === 0) return t("deletions.list.dueToday");
    return t("deletions.list.remainingDays", { count: remainingDayCount });
  }

  return (
    <Card>
      <PersonRow title={fullName ?? t("deletions.list.noProfile")} avatarName={fullName}>
        <Text variant="caption" tone="secondary">
          {formatIdentifier(deletion.identifier)}
        </Text>
      </PersonRow>
      <Row gap="sm" wrap>
        <Badge
          icon={remainingDayCount < 0 ? "alert-circle" : "time"}
          tone={tone}
          label={getDeadlineLabel()}
        />
        {openRequestCount > 0 && (
          <Badge
            icon="chatbubble-ellipses"
            label={t("deletions.list.openRequests", { count: openRequestCount })}
          />
        )}
      </Row>
      <Column gap="xs">
        <View style={styles.track}>
          <View
            style={[styles.bar, { width: `${elapsedPercent}%`, backgroundColor: colors[tone] }]}
          />
        </View>
        <Row justify="space-between" wrap style={styles.dates}>
          <Text variant="caption" tone="secondary">
            {t("deletions.list.requestedOn", { day: formatDay(deletion.requestedAt) })}
          </Text>
          <Text variant="caption" tone="secondary">
            {t("deletions.list.dueOn", { day: formatDay(deletion.deadline) })}
          </Text>
        </Row>
      </Column>
      <Button
        isCompact
        variant="secondary"
        icon="trash-outline"
        label={t("deletions.list.erase")}
        onPress={onErase}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  dates: { columnGap: spacing.md },
  track: { borderRadius: radii.full, backgroundColor: colors.border },
  bar: { minWidth: 6, height: 6, borderRadius: radii.full },
});
