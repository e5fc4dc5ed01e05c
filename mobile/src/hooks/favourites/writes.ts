import type { WriteDefinition } from "../../offline/writeDefinition";

export const favouriteWrites: WriteDefinition<unknown>[] = [];
