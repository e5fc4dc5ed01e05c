import type { ReactElement } from "react";

export function ProfilePhotoField(): ReactElement | null {
  return null;
}
