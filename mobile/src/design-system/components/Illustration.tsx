import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { colors, radii } from "../tokens";
import { Gradient } from "./Gradient";
import { Icon, type IconName } from "./Icon";
import { ILLUSTRATION_SHAPES } from "./illustrationShapes";

export type IllustrationShape = keyof typeof ILLUSTRATION_SHAPES;

export interface IllustrationProps {
  shape: IllustrationShape;
  icon: IconName;
}

/** The drawing of an empty or error state: `shape` identifies the screen, and `icon` the state. */
export function Illustration({
  shape,
  icon,
  scale = 1,
}: IllustrationProps & { scale?: number }): ReactElement {
  const badgeFrame = { left: 148 * scale, top: 112 * scale, width: 48 * scale, height: 48 * scale };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={220 * scale} height={190 * scale} viewBox="0 0 220 190">
        <Circle cx={110} cy={95} r={90} fill={colors.info} opacity={0.06} />
        <Circle cx={110} cy={95} r={66} fill={colors.info} opacity={0.07} />
        {ILLUSTRATION_SHAPES[shape]}
        <Path d="M194 32l5 9-5 9-5-9zM20 122l4 7-4 7-4-7z" fill={colors.accent} />
        <Circle cx={36} cy={30} r={3} fill={colors.teal} />
      </Svg>
      <Gradient name="accent" style={[styles.badge, badgeFrame]}>
        <Icon name={icon} size={26 * scale} tone="onAccent" />
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center" },
  badge: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
