import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import {
  colors,
  Icon,
  OptionSheet,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
} from "../../design-system";
import { useRegionOptions } from "../../hooks/geocoding/useRegionOptions";

interface RegionFilterProps {
  /** Undefined selects all regions. */
  value: Schemas["Region"] | undefined;
  opportunityCount?: number;
  onChange: (region: Schemas["Region"] | undefined) => void;
}

/** Takes the remaining width of a `Row`. */
export function RegionFilter({
  value,
  opportunityCount,
  onChange,
}: RegionFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const regionOptions = useRegionOptions();
  const regionLabel = value ? t(`enums.region.${value}`) : t("map.allRegions");
  const countLabel =
    opportunityCount === undefined ? "" : t("map.openCount", { count: opportunityCount });
  return (
    <>
      <Touchable
        label={[t("map.region"), regionLabel, countLabel].filter(Boolean).join(", ")}
        onPress={() => setIsOpen(true)}
        style={styles.frame}
      >
        <Icon name="location-outline" tone="accent" />
        <Row fill wrap justify="space-between" style={styles.labels}>
          <Text variant="bodyMedium">{regionLabel}</Text>
          {countLabel ? (
            <Text variant="caption" tone="secondary">
              {countLabel}
            </Text>
          ) : null}
        </Row>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={t("map.region")}
        options={[{ value: null, label: t("map.allRegions") }, ...regionOptions]}
        value={value ?? null}
        onSelect={(region) => onChange(region ?? undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 48,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.sheet,
  },
  labels: { columnGap: spacing.sm },
});
