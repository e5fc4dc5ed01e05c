import type { newRequest as english } from "../en/newRequest";

export const newRequest: typeof english = {};
