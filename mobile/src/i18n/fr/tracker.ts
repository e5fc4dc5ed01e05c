import type { tracker as english } from "../en/tracker";

export const tracker: typeof english = {};
