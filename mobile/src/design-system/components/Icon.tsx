import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, getTint, radii, typography, type TextVariant, type Tone } from "../tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 20, tone = "primary" }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}

/** Centred on the first line of a `variant` text, in a `Row` aligned to `flex-start`. */
export function LineIcon({
  variant = "body",
  ...iconProps
}: IconProps & { variant?: TextVariant }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.line, { minHeight: typography[variant].lineHeight * fontScale }]}>
      <Icon {...iconProps} />
    </View>
  );
}

/** An icon on a tinted rounded square. */
export function IconTile({ name, size = 46, tone = "accent" }: IconProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: getTint(tone) }]}>
      <Icon name={name} size={Math.round(size * 0.48)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "center" },
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.input },
});
