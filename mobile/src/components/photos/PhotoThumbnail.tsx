import type { ReactElement } from "react";
import type { PhotoReference } from "../../hooks/photos/queries";
import { usePhotoUri } from "../../hooks/photos/usePhotoUri";
import { PhotoImage } from "./PhotoImage";

/** Covers its parent once loaded. Until then, and offline, the parent's own content shows. */
export function PhotoThumbnail({ photo }: { photo: PhotoReference }): ReactElement | null {
  const { data: uri } = usePhotoUri(photo, "thumbnail");
  return uri ? <PhotoImage key={photo.id} uri={uri} /> : null;
}
