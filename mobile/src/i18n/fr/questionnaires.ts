import type { questionnaires as english } from "../en/questionnaires";

export const questionnaires: typeof english = {};
