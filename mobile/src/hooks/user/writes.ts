import type { Schemas } from "../../api/types";
import { updateCurrentUser } from "../../api/user";
import type { WriteDefinition } from "../../offline/writeDefinition";
import { invalidateScoredQueries } from "../matchQueries";
import { cacheCurrentUser } from "./cacheCurrentUser";

export const updateUserWrite: WriteDefinition<Schemas["UpdateUserBody"]> = {
  type: "user.update",
  allowsReadOnlyAccount: true,
  getRecordKey: () => "user",
  async sendWrite({ payload }, { queryClient }) {
    await cacheCurrentUser(queryClient, await updateCurrentUser(payload));
    if (payload.personalisationEnabled !== undefined) invalidateScoredQueries(queryClient);
  },
};

export const userWrites: WriteDefinition<unknown>[] = [updateUserWrite];
