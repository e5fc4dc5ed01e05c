import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { useDevice } from "../useDevice";
import { useSession } from "../useSession";
import { createPhotoQuery, type PhotoReference } from "./queries";

export function usePhotoUri(
  photo: PhotoReference,
  size: Schemas["PhotoSize"],
): UseQueryResult<string> {
  return useQuery(createPhotoQuery(useDevice().photos, useSession().userId, photo, size));
}
