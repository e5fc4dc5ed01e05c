import type { WriteDefinition } from "../../offline/writeDefinition";

export const photoWrites: WriteDefinition<unknown>[] = [];
