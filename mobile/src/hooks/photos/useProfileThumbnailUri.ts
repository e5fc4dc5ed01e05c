import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { downloadPhoto } from "../../api/photos";
import { useSession } from "../useSession";
import { encodeDataUri } from "./encodeDataUri";
import { getPhotoQueryKey, profilePhotoQuery } from "./queries";

const THUMBNAIL_QUERY_KEY = "profileThumbnail";

interface Thumbnail {
  uri: string;
}

/** The confirmed profile photo of the signed-in beneficiary: the only image in the encrypted query cache. */
export function useProfileThumbnailUri(): string | undefined {
  const { queryClient } = useSession();
  const photoId = useQuery(profilePhotoQuery).data?.photoId;
  const { data: thumbnail } = useQuery({
    queryKey: [THUMBNAIL_QUERY_KEY, photoId],
    meta: { persistence: "essential" },
    staleTime: Infinity,
    // A restored query is always refetched, but the content of a photo id never changes.
    queryFn: photoId
      ? async ({ queryKey, signal }): Promise<Thumbnail> =>
          queryClient.getQueryData<Thumbnail>(queryKey) ?? {
            uri: encodeDataUri(await downloadPhoto(photoId, "thumbnail", signal)),
          }
      : skipToken,
  });

  useEffect(() => {
    if (photoId === undefined) return;
    // Also deletes the stored copy of a replaced or removed photo.
    queryClient.removeQueries({
      queryKey: [THUMBNAIL_QUERY_KEY],
      predicate: ({ queryKey }) => queryKey[1] !== photoId,
    });
  }, [photoId, queryClient]);

  if (!photoId) return undefined;
  // After an upload, the local copy is in memory until the thumbnail arrives.
  return thumbnail?.uri ?? queryClient.getQueryData(getPhotoQueryKey(photoId, "thumbnail"));
}
