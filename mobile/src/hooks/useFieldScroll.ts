import { useRef, type RefObject } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

export interface FieldScroll<Name> {
  /** Call it from the `onLayout` of a view whose parent starts at the top of the scroll content. */
  recordFieldOffset: (name: Name, event: LayoutChangeEvent) => void;
  /** Scrolls to the topmost of `names`. */
  scrollToFields: (names: readonly Name[]) => void;
}

/** Pass `scrollRef` to `ScrollScreen`. */
export function useFieldScroll<Name>(): FieldScroll<Name> & {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
} {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<Name, number>());
  const prefersReducedMotion = useReducedMotion();

  function recordFieldOffset(name: Name, event: LayoutChangeEvent): void {
    offsetsRef.current.set(name, event.nativeEvent.layout.y);
  }

  function scrollToFields(names: readonly Name[]): void {
    const offsets = names.flatMap((name) => offsetsRef.current.get(name) ?? []);
    if (offsets.length === 0) return;
    scrollRef.current?.scrollTo({ y: Math.min(...offsets), animated: !prefersReducedMotion });
  }

  return { scrollRef, recordFieldOffset, scrollToFields };
}
