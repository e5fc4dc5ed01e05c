import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { APPLICATION_STATUS_APPEARANCES } from "../../../components/applications/statusAppearances";
import {
  Card,
  colors,
  getTint,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
} from "../../../design-system";
import type { TrackedApplication } from "../../../hooks/applications/trackedApplication";
import { filterByStatusGroup, STATUS_GROUPS, type StatusGroup } from "./statusGroups";

/** In a narrower window (width divided by font scale), the four groups form two rows. */
const MIN_WIDTH_FOR_ONE_ROW = 320;

interface StatusFilterProps {
  applications: TrackedApplication[];
  /** Null selects all. */
  value: StatusGroup | null;
  onChange: (group: StatusGroup | null) => void;
}

/** Shows the count of each group. Pressing the selected group clears the filter. */
export function StatusFilter({ applications, value, onChange }: StatusFilterProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_WIDTH_FOR_ONE_ROW ? "50%" : "25%";
  return (
    <Card style={styles.card}>
      <Row wrap role="group" aria-label={t("tracker.list.filter")}>
        {STATUS_GROUPS.map((group) => {
          const isSelected = group === value;
          const count = filterByStatusGroup(applications, group).length;
          const label = t(`tracker.list.groups.${group}`, { count });
          const tone = group === "ended" ? "secondary" : APPLICATION_STATUS_APPEARANCES[group].tone;
          return (
            <Touchable
              key={group}
              role="checkbox"
              aria-checked={isSelected}
              label={t("tracker.list.groupCount", { group: label, count })}
              onPress={() => onChange(isSelected ? null : group)}
              style={[
                styles.cell,
                { width: cellWidth },
                isSelected && {
                  borderColor: getTint(tone, 0.6),
                  backgroundColor: getTint(tone, 0.12),
                },
              ]}
            >
              <Text variant="title" tone={tone}>
                {count}
              </Text>
              <Text variant="small" tone={isSelected ? "primary" : "secondary"}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  cell: {
    alignItems: "center",
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
});
