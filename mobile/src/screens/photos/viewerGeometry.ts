import type { Size } from "../../device/photos";

// The worklets also run on the UI thread, in gesture callbacks.

const MAX_SCALE = 6;
const SWIPE_DISTANCE = 70;
/** A fling counts as the distance that it would cover in this time. */
const FLING_SECONDS = 0.1;

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's centre from the frame's centre. */
export type Transform = { x: number; y: number; scale: number };

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

export function fitInFrame(size: Size, frame: Size): Size {
  const ratio = Math.min(frame.width / size.width, frame.height / size.height);
  return { width: size.width * ratio, height: size.height * ratio };
}

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Multiplies the scale by `factor`, keeping the pixel under `focus` (relative to the frame's centre) in place. */
export function zoomAroundPoint(transform: Transform, factor: number, focus: Point): Transform {
  "worklet";
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  return {
    scale,
    x: focus.x + (transform.x - focus.x) * appliedFactor,
    y: focus.y + (transform.y - focus.y) * appliedFactor,
  };
}

/** Keeps the photo's edges outside the frame, and centres it along an axis where it is smaller. */
export function clampToFrame({ x, y, scale }: Transform, fittedSize: Size, frame: Size): Transform {
  "worklet";
  const maxX = Math.max(0, (fittedSize.width * scale - frame.width) / 2);
  const maxY = Math.max(0, (fittedSize.height * scale - frame.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Returns 1 for the next photo, -1 for the previous one, or 0. `velocityX` is in points per second. */
export function getSwipeStep(translationX: number, velocityX: number): number {
  "worklet";
  const distance = translationX + velocityX * FLING_SECONDS;
  return Math.abs(distance) < SWIPE_DISTANCE ? 0 : -Math.sign(distance);
}
