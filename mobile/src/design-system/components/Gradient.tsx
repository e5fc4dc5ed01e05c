import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { gradients } from "../tokens";

const TOP_LEFT = { x: 0, y: 0 };
const END_POINTS = {
  background: { x: 0.7, y: 1 },
  surface: { x: 1, y: 1 },
  highlight: { x: 1, y: 1 },
  accent: { x: 1, y: 0.4 },
};

export function Gradient({
  name,
  ...props
}: ViewProps & { name: keyof typeof gradients }): ReactElement {
  return (
    <LinearGradient {...props} colors={gradients[name]} start={TOP_LEFT} end={END_POINTS[name]} />
  );
}
