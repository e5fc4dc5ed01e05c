import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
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

interface StatusFilterProps {
  applications: TrackedApplication[];
  /** Null selects all. */
  value: StatusGroup | null;
  onChange: (group: StatusGroup | null) => void;
}

/** Shows the count of each group. Pressing the selected group clears the filter. */
export function StatusFilter({ applications, value, onChange }: StatusFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row wrap role="group" aria-label={t("tracker.list.filter")}>
        {STATUS_GROUPS.map((group) => {
          const isSelected = group === value;
          const total = filterByStatusGroup(applications, group).length;
          const label = t(`tracker.list.groups.${group}`);
          const tone = group === "ended" ? "secondary" : APPLICATION_STATUS_APPEARANCES[group].tone;
          return (
            <Touchable
              key={group}
              role="checkbox"
              aria-checked={isSelected}
              label={t("tracker.list.groupCount", { group: label, total })}
              onPress={() => onChange(isSelected ? null : group)}
              style={[
                styles.cell,
                isSelected && {
                  borderColor: getTint(tone, 0.6),
                  backgroundColor: getTint(tone, 0.12),
                },
              ]}
            >
              <Text variant="title" tone={tone}>
                {total}
              </Text>
              <Text variant="caption" tone={isSelected ? "primary" : "secondary"}>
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
    flexGrow: 1,
    alignItems: "center",
    minWidth: 64,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
});
