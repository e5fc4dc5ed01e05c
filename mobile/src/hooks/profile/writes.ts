import type { WriteDefinition } from "../../offline/writeDefinition";

export const profileWrites: WriteDefinition<unknown>[] = [];
