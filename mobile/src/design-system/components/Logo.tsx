import type { ReactElement } from "react";
import { Circle, Path, Svg } from "react-native-svg";
import { colors } from "../tokens";
import { Gradient } from "./Gradient";

export function Logo({ size = 40 }: { size?: number }): ReactElement {
  return (
    <Gradient
      name="accent"
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M58 27H42a11.5 11.5 0 0 0 0 23h16a11.5 11.5 0 0 1 0 23H30"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={11}
          strokeLinecap="round"
        />
        <Circle cx={74} cy={27} r={6.5} fill={colors.onAccent} />
      </Svg>
    </Gradient>
  );
}
