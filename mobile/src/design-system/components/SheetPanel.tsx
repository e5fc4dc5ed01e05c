import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { colors, radii, sizes, spacing } from "../tokens";

const CLOSE_DISTANCE = 80;

interface SheetPanelProps {
  onClose: () => void;
  children: ReactNode;
}

/**
 * The surface of a sheet; dragging its handle down closes it. It uses the responder system,
 * because on Android a Modal is outside the app's gesture handler root.
 */
export function SheetPanel({ onClose, children }: SheetPanelProps): ReactElement {
  const dragStartY = useRef(0);
  const offsetY = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    dragStartY.current = nativeEvent.pageY;
  }

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - dragStartY.current);
  }

  function resetOffset(): void {
    offsetY.set(withTiming(0));
  }

  function endDrag(event: GestureResponderEvent): void {
    if (getDragDistance(event) >= CLOSE_DISTANCE) onClose();
    resetOffset();
  }

  return (
    <Animated.View style={[styles.panel, animatedStyle]}>
      {children}
      <View
        testID="sheet-handle"
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        onResponderMove={(event) => offsetY.set(getDragDistance(event))}
        onResponderRelease={endDrag}
        onResponderTerminate={resetOffset}
        style={styles.dragArea}
      >
        <View style={styles.handle} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  dragArea: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: sizes.touchTarget,
    alignItems: "center",
    paddingTop: 10,
  },
  handle: { width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.borderStrong },
});
