import type { ReactElement } from "react";

export function BeneficiaryAvatar(_props: {
  name: string | null;
  photoId: string | null;
  size?: number;
}): ReactElement | null {
  return null;
}
