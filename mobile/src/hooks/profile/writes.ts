import { updateProfile } from "../../api/profile";
import type { Schemas } from "../../api/types";
import type { WriteDefinition } from "../../offline/writeDefinition";
import { invalidateScoredQueries } from "../matchQueries";
import { profileQuery } from "./queries";

export const updateProfileWrite: WriteDefinition<Schemas["UpdateProfileBody"]> = {
  type: "profile.update",
  getRecordKey: () => "profile",
  async sendWrite({ payload }, { queryClient }) {
    const profile = await updateProfile(payload);
    // A response to an earlier GET would overwrite `profile`.
    await queryClient.cancelQueries({ queryKey: profileQuery.queryKey });
    queryClient.setQueryData(profileQuery.queryKey, { profile });
    invalidateScoredQueries(queryClient);
  },
};

export const profileWrites: WriteDefinition<unknown>[] = [updateProfileWrite];
