import { useQuery } from "@tanstack/react-query";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { useQueuedWrites } from "../useQueuedWrites";
import { profilePhotoQuery, type PhotoReference } from "./queries";
import { updateProfilePhotoWrite } from "./writes";

interface ProfilePhoto {
  photo: PhotoReference | null;
  /** The unconfirmed change, which `photo` already reflects. */
  write?: QueuedWrite;
}

export function useProfilePhoto(): ProfilePhoto {
  const confirmedPhotoId = useQuery(profilePhotoQuery).data?.photoId;
  const write = useQueuedWrites(updateProfilePhotoWrite).at(-1);
  if (write) return { photo: write.payload.photo, write };
  return { photo: confirmedPhotoId ? { id: confirmedPhotoId } : null };
}
