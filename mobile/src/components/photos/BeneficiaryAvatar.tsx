import type { ReactElement } from "react";
import { PhotoAvatar } from "./PhotoAvatar";
import { PhotoThumbnail } from "./PhotoThumbnail";

interface BeneficiaryAvatarProps {
  name: string | null;
  photoId: string | null;
  size?: number;
}

/** A beneficiary as staff see them. The server records the download in the access log. */
export function BeneficiaryAvatar({ photoId, ...props }: BeneficiaryAvatarProps): ReactElement {
  return (
    <PhotoAvatar {...props}>
      {photoId ? <PhotoThumbnail photo={{ id: photoId }} /> : null}
    </PhotoAvatar>
  );
}
