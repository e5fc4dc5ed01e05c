import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  colors,
  Icon,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from "../../design-system";

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

const MODES = [
  { name: "reply", isNote: false, icon: "chatbubble", color: colors.accent },
  { name: "note", isNote: true, icon: "lock-closed", color: colors.violet },
] as const;

interface ComposerModeSwitchProps {
  isNote: boolean;
  onChange: (isNote: boolean) => void;
}

export function ComposerModeSwitch({ isNote, onChange }: ComposerModeSwitchProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Row
      wrap
      gap="sm"
      role="radiogroup"
      aria-label={t("support.composer.mode")}
      style={styles.group}
    >
      {MODES.map((mode) => {
        const label = t(`support.composer.${mode.name}.label`);
        const isSelected = mode.isNote === isNote;
        const tone = isSelected ? "onAccent" : "secondary";
        return (
          <Touchable
            key={mode.name}
            role="radio"
            label={label}
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => onChange(mode.isNote)}
            style={[styles.mode, isSelected && { backgroundColor: mode.color }]}
          >
            <Icon name={isSelected ? mode.icon : `${mode.icon}-outline`} size={16} tone={tone} />
            <Text variant={isSelected ? "labelBold" : "label"} tone={tone}>
              {isLargeText ? t(`support.composer.${mode.name}.shortLabel`) : label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A hit area does not extend past its parent's bounds.
  group: { marginVertical: -HIT_SLOP, paddingVertical: HIT_SLOP },
  mode: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
