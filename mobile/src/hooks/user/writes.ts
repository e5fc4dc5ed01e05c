import type { Schemas } from "../../api/types";
import { updateCurrentUser } from "../../api/user";
import type { WriteDefinition } from "../../offline/writeDefinition";
import { invalidateScoredQueries } from "../matchQueries";
import { currentUserQuery } from "./queries";

export const updateUserWrite: WriteDefinition<Schemas["UpdateUserBody"]> = {
  type: "user.update",
  allowsReadOnlyAccount: true,
  getRecordKey: () => "user",
  async sendWrite({ payload }, { queryClient }) {
    const user = await updateCurrentUser(payload);
    // A response to an earlier GET would overwrite `user`.
    await queryClient.cancelQueries({ queryKey: currentUserQuery.queryKey });
    queryClient.setQueryData(currentUserQuery.queryKey, user);
    if (payload.personalisationEnabled !== undefined) invalidateScoredQueries(queryClient);
  },
};

export const userWrites: WriteDefinition<unknown>[] = [updateUserWrite];
