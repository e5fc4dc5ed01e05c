import { useRef, useState, type DOMAttributes, type MouseEvent } from "react";

const DRAG_THRESHOLD_PIXELS = 4;
const NO_OFFSET = { x: 0, y: 0 };

export interface Point {
  x: number;
  y: number;
}

/** Distinguishes drags from taps. `offset` is the pointer's movement during a drag. */
export function usePointerDrag(
  onDragEnd: (offset: Point) => void,
  onTap?: (event: MouseEvent) => void,
): { offset: Point; handlers: DOMAttributes<HTMLElement> } {
  const origin = useRef<Point | null>(null);
  const [offset, setOffset] = useState(NO_OFFSET);

  function resetDrag(): void {
    origin.current = null;
    setOffset(NO_OFFSET);
  }

  return {
    offset,
    handlers: {
      onPointerDown(event) {
        origin.current = { x: event.clientX, y: event.clientY };
        event.currentTarget.setPointerCapture(event.pointerId);
      },
      onPointerMove(event) {
        if (origin.current) setOffset(computeOffset(origin.current, event));
      },
      onPointerUp(event) {
        if (!origin.current) return;
        const finalOffset = computeOffset(origin.current, event);
        resetDrag();
        if (Math.hypot(finalOffset.x, finalOffset.y) < DRAG_THRESHOLD_PIXELS) onTap?.(event);
        else onDragEnd(finalOffset);
      },
      onPointerCancel: resetDrag,
    },
  };
}

function computeOffset(origin: Point, event: MouseEvent): Point {
  return { x: event.clientX - origin.x, y: event.clientY - origin.y };
}
