import type { ReactElement } from "react";
import { PhotoAvatar } from "./PhotoAvatar";
import { ProfileThumbnail } from "./ProfileThumbnail";

/** The signed-in beneficiary's photo, or their initials. */
export function ProfileAvatar(props: { name: string; size: number }): ReactElement {
  return (
    <PhotoAvatar {...props}>
      <ProfileThumbnail />
    </PhotoAvatar>
  );
}
