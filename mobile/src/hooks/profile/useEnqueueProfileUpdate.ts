import type { Schemas } from "../../api/types";
import { useEnqueueWrite } from "../useEnqueueWrite";
import { updateProfileWrite } from "./writes";

/** The returned function queues `changes` and resolves to true once they are stored on the phone. */
export function useEnqueueProfileUpdate(): (
  changes: Schemas["UpdateProfileBody"],
) => Promise<boolean> {
  return useEnqueueWrite(updateProfileWrite);
}
