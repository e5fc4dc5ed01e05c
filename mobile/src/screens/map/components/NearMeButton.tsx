import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import {
  colors,
  getTint,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from "../../../design-system";
import type { NearMe } from "../../../hooks/map/useNearMe";

export function NearMeButton({ nearMe }: { nearMe: NearMe }): ReactElement {
  const { t } = useTranslation();
  const isOn = nearMe.state.status === "found";
  const isLocating = nearMe.state.status === "locating";
  const label = t(isLocating ? "map.nearMe.locating" : "map.nearMe.label");
  const tone = isOn ? "onAccent" : "accent";
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      aria-busy={isLocating}
      onPress={isOn || isLocating ? nearMe.clearPosition : nearMe.locateUser}
      style={[styles.button, isOn && styles.buttonOn]}
    >
      {isLocating ? (
        <ActivityIndicator color={colors.accent} aria-hidden />
      ) : (
        <Icon name="navigate" size={16} tone={tone} />
      )}
      <Text variant={isOn ? "labelBold" : "label"} tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "flex-end",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: getTint("accent", 0.6),
    backgroundColor: colors.sheet,
  },
  buttonOn: { backgroundColor: colors.accent },
});
