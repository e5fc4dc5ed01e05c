import type { ReactElement } from "react";

export function RequestPhotos(_props: {
  requestId: string;
  photos: { id: string; width: number; height: number; byteCount: number }[];
  isEditable: boolean;
}): ReactElement | null {
  return null;
}
