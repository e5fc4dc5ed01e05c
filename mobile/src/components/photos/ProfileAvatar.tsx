import type { ReactElement } from "react";
import { useProfilePhoto } from "../../hooks/photos/useProfilePhoto";
import { PhotoAvatar } from "./PhotoAvatar";

/** The signed-in beneficiary's photo, sent or not, or their initials. */
export function ProfileAvatar(props: { name: string; size: number }): ReactElement {
  return <PhotoAvatar {...props} photo={useProfilePhoto().photo} />;
}
