import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, getTint, radii, type Tone } from "../tokens";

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

/** An icon on a tinted rounded square. */
export function IconTile({ name, size = 46, tone = "accent" }: IconProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: getTint(tone) }]}>
      <Icon name={name} size={Math.round(size * 0.48)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.input },
});
