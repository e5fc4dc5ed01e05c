import type { WriteDefinition } from "../../offline/writeDefinition";

export const applicationWrites: WriteDefinition<unknown>[] = [];
