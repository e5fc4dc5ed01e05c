import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { getStrongMatchCount, type StrongMatchParams } from "../../api/opportunities";
import type { Schemas } from "../../api/types";
import { useIsDebouncing } from "../useIsDebouncing";
import { useIsOnline } from "../useIsOnline";

type ProfileFields = Omit<StrongMatchParams, "educationLevel"> & {
  educationLevel?: Schemas["EducationLevel"] | null;
};

/**
 * Counts the strong matches for unsaved `fields`, keeping the previous count while the next loads.
 * Returns undefined before the first response, offline, after an error and with personalisation off.
 */
export function useStrongMatchCount(fields: ProfileFields): number | undefined {
  // Listed one by one, so that a caller's other profile fields never reach the URL.
  const params: StrongMatchParams = {
    region: fields.region,
    educationLevel: fields.educationLevel ?? undefined,
    sectors: fields.sectors,
    skills: fields.skills,
    preferredTypes: fields.preferredTypes,
    preferredRegions: fields.preferredRegions,
  };
  const queryKey = ["strongMatchCount", params];
  const isDebouncing = useIsDebouncing(queryKey);
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey,
    queryFn: ({ signal }) => getStrongMatchCount(params, signal),
    enabled: isOnline && !isDebouncing,
    placeholderData: keepPreviousData,
  });
  return isOnline ? (data?.count ?? undefined) : undefined;
}
