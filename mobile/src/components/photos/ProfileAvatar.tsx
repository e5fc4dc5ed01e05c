import type { ReactElement } from "react";

export function ProfileAvatar(_props: { name: string; size: number }): ReactElement | null {
  return null;
}
