import type { ReactElement } from "react";
import { useProfilePhoto } from "../../hooks/photos/useProfilePhoto";
import { useProfileThumbnailUri } from "../../hooks/photos/useProfileThumbnailUri";
import { PhotoImage } from "./PhotoImage";
import { PhotoThumbnail } from "./PhotoThumbnail";

/** Covers its parent with the signed-in beneficiary's photo, sent or not. */
export function ProfileThumbnail(): ReactElement | null {
  const { photo, write } = useProfilePhoto();
  const confirmedUri = useProfileThumbnailUri();
  if (write) return photo && <PhotoThumbnail photo={photo} />;
  return confirmedUri ? <PhotoImage uri={confirmedUri} /> : null;
}
