import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { colors } from "../../../design-system";

const PARTICLE_COUNT = 22;
const PARTICLE_COLORS = [
  colors.accent,
  colors.success,
  colors.danger,
  colors.info,
  colors.accentEnd,
];
const RADIUS_X = 125;
const RADIUS_Y = 56;
/** Lets the status sheet fade out first. */
const DELAY_MS = 250;
const DURATION_MS = 900;

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const radiusScale = index % 2 === 0 ? 1 : 0.72;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: Math.cos(angle) * RADIUS_X * radiusScale * progress.get() },
      { translateY: Math.sin(angle) * RADIUS_Y * radiusScale * progress.get() },
      { rotate: `${index * 47 * progress.get()}deg` },
    ],
  }));
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/** Spreads once from the centre of its parent. Reanimated skips the animation under reduced motion. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(DELAY_MS, withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.exp) })),
    );
  }, [progress]);
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: "absolute", left: "50%", top: "50%" },
  particle: { position: "absolute", left: -3, top: -5, width: 6, height: 10, borderRadius: 2 },
});
