import type { ReactNode } from "react";

export function RealtimeProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
