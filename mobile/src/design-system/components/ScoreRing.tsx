import { useEffect, useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import { Circle, Defs, LinearGradient, Stop, Svg } from "react-native-svg";
import { colors, type Tone } from "../tokens";
import { Text } from "./Text";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 600;

interface ScoreRingProps {
  /** From 0 to 100; null shows a dash. */
  score: number | null;
  label: string;
  size?: number;
  /** Defaults to the accent gradient. */
  tone?: Tone;
}

export function ScoreRing({ score, label, size = 52, tone }: ScoreRingProps): ReactElement {
  const gradientId = `score${useId().replace(/\W/g, "")}`;
  const strokeWidth = Math.max(4, size * 0.08);
  const centre = size / 2;
  const radius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth, fill: "none" };
  const fraction = useSharedValue(0);

  useEffect(() => {
    fraction.set(withTiming((score ?? 0) / 100, { duration: FILL_DURATION_MS }));
  }, [fraction, score]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.svg}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.accent} />
            <Stop offset="1" stopColor={colors.accentEnd} />
          </LinearGradient>
        </Defs>
        <Circle {...circle} stroke={colors.border} />
        <AnimatedCircle
          {...circle}
          stroke={tone ? colors[tone] : `url(#${gradientId})`}
          strokeLinecap="round"
          strokeDasharray={circumference}
          animatedProps={animatedProps}
        />
      </Svg>
      <Text
        variant="bodyBold"
        tone={score === null ? "tertiary" : "primary"}
        allowFontScaling={false}
        style={{ fontSize: size * 0.32, lineHeight: size * 0.42 }}
      >
        {score ?? "–"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  svg: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
