import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, sizes, type Tone } from "../tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** `circle` for headers, `square` beside a footer button, `plain` inside a card. */
  variant?: "circle" | "square" | "plain";
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  variant = "circle",
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.base, styles[variant]]}
    >
      <Icon name={icon} tone={tone} size={variant === "circle" ? 21 : 24} />
    </Touchable>
  );
}

const outline = {
  backgroundColor: colors.surface,
  borderWidth: 1,
  borderColor: colors.borderStrong,
};

const styles = StyleSheet.create({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: { ...outline, borderRadius: radii.full },
  square: { ...outline, width: sizes.button, height: sizes.button, borderRadius: radii.button },
  plain: {},
});
