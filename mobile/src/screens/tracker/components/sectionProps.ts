import type { ReactNode } from "react";

export interface SectionProps {
  /** Rendered above the list, and scrolled with it. */
  children: ReactNode;
  emptyAction: { label: string; onPress: () => void };
}
