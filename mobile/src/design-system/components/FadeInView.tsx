import { useEffect, type ReactElement, type ReactNode } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

const STAGGER_MS = 60;
const DURATION_MS = 240;
const ANIMATED_ROW_COUNT = 6;
const START_OFFSET = 12;

/** Fades up once on mount, delayed by `index`. Reanimated skips the animation under reduced motion. */
export function FadeInView({
  index = 0,
  children,
}: {
  index?: number;
  children: ReactNode;
}): ReactElement {
  const progress = useSharedValue(index < ANIMATED_ROW_COUNT ? 0 : 1);
  const delayMs = Math.min(index, ANIMATED_ROW_COUNT) * STAGGER_MS;

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: DURATION_MS })));
  }, [delayMs, progress]);

  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
