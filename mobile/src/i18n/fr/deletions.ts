import type { deletions as english } from "../en/deletions";

export const deletions: typeof english = {};
