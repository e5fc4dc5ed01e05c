import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import type { ProfileLookup } from "../../api/profile";
import type { Schemas } from "../../api/types";
import { EMPTY_PROFILE_VALUES } from "../../domain/profileForm";
import { useQueuedWrites } from "../useQueuedWrites";
import { profileQuery } from "./queries";
import { updateProfileWrite } from "./writes";

export type Profile = Omit<Schemas["Profile"], "userId" | "updatedAt">;

interface ProfileState {
  /** Null when the account has no profile; undefined until the first response has been cached. */
  profile: Profile | null | undefined;
  query: UseQueryResult<ProfileLookup>;
}

function applyChanges(
  profile: ProfileState["profile"],
  changes: Schemas["UpdateProfileBody"],
): ProfileState["profile"] {
  if (profile) return { ...profile, ...changes };
  const { fullName, category, birthYear, region } = changes;
  if (!fullName || !category || !birthYear || !region) return profile;
  return {
    ...EMPTY_PROFILE_VALUES,
    ...changes,
    fullName,
    category,
    birthYear,
    region,
    photoId: null,
  };
}

/** Returns the profile with its queued changes applied, a first save made offline included. */
export function useProfile(): ProfileState {
  const query = useQuery(profileQuery);
  const confirmedProfile = query.data?.profile;
  const writes = useQueuedWrites(updateProfileWrite, (write) => write.status !== "refused");
  const profile = useMemo(
    () => writes.map((write) => write.payload).reduce(applyChanges, confirmedProfile),
    [confirmedProfile, writes],
  );
  return { profile, query };
}
