import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Size } from "../../../device/photos";
import {
  clampToFrame,
  fitInFrame,
  getSwipeStep,
  IDENTITY_TRANSFORM,
  rotateSize,
  zoomAroundPoint,
  type Point,
  type Transform,
} from "../viewerGeometry";

const TOGGLE_ZOOM_FACTOR = 2.5;
const ANIMATION = { duration: 200 };

export interface ZoomHandle {
  toggleZoom(): void;
}

interface ZoomablePhotoProps {
  label: string;
  photoSize: Size;
  frame: Size;
  quarterTurns: number;
  onSwipe: (step: number) => void;
  ref: Ref<ZoomHandle>;
  /** The image, which fills a view with the photo's proportions. */
  children: ReactNode;
}

/** A pinch or a double tap zooms. A drag pans a zoomed photo, and otherwise swipes to another. */
export function ZoomablePhoto({
  label,
  photoSize,
  frame,
  quarterTurns,
  onSwipe,
  ref,
  children,
}: ZoomablePhotoProps): ReactElement {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const isSwiping = useSharedValue(false);
  const fittedSize = fitInFrame(rotateSize(photoSize, quarterTurns), frame);
  const centre = { x: frame.width / 2, y: frame.height / 2 };

  function computeZoom(factor: number, { x, y }: Point): Transform {
    "worklet";
    const focus = { x: x - centre.x, y: y - centre.y };
    return clampToFrame(zoomAroundPoint(transform.get(), factor, focus), fittedSize, frame);
  }

  function toggleZoomAt(point: Point): void {
    "worklet";
    const factor = transform.get().scale > 1 ? 0 : TOGGLE_ZOOM_FACTOR;
    transform.set(withTiming(computeZoom(factor, point), ANIMATION));
  }

  useImperativeHandle(ref, () => ({ toggleZoom: () => toggleZoomAt(centre) }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    isSwiping.set(false);
    transform.set(computeZoom(scaleChange, { x: focalX, y: focalY }));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => toggleZoomAt({ x, y }));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => isSwiping.set(transform.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(
        isSwiping.get()
          ? { scale, x: x + changeX, y }
          : clampToFrame({ scale, x: x + changeX, y: y + changeY }, fittedSize, frame),
      );
    })
    .onEnd(({ translationX, velocityX }) => {
      if (!isSwiping.get()) return;
      transform.set(withTiming(IDENTITY_TRANSFORM, ANIMATION));
      scheduleOnRN(onSwipe, getSwipeStep(translationX, velocityX));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    const rotate = `${quarterTurns * 90}deg`;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }, { rotate }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[rotateSize(fittedSize, quarterTurns), animatedStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});
