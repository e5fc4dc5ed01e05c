import { useState } from "react";
import type { Bounds } from "../../domain/geometry";

export interface MapCamera {
  targetBounds: Bounds;
  /** What the map last reported. It differs from the target by aspect ratio and by the user's gestures. */
  visibleBounds: Bounds;
  moveCamera: (bounds: Bounds) => void;
  setVisibleBounds: (bounds: Bounds) => void;
}

export function useMapCamera(getInitialBounds: () => Bounds): MapCamera {
  const [targetBounds, setTargetBounds] = useState(getInitialBounds);
  const [visibleBounds, setVisibleBounds] = useState(targetBounds);
  return { targetBounds, visibleBounds, moveCamera: setTargetBounds, setVisibleBounds };
}
