import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import type { ReactElement, ReactNode } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** Read by screen readers in place of the children. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** On Android, `impactAsync` drives the vibrator directly and ignores the system's touch feedback setting. */
function playTapFeedback(): Promise<void> {
  return Platform.OS === "android"
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

/** The base of every control: role, label, pressed state and haptic feedback. */
export function Touchable({
  label,
  role = "button",
  onPress,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  const prefersReducedMotion = useReducedMotion();

  const isDimmed = disabled === true && !props["aria-busy"];

  function handlePress(): void {
    void playTapFeedback();
    onPress();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      // Otherwise Android applies the opacity to each layer, and a gradient button still looks enabled.
      needsOffscreenAlphaCompositing={isDimmed}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !prefersReducedMotion && styles.scaled,
        isDimmed && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
  scaled: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.45 },
});
