import type { WriteDefinition } from "../../offline/writeDefinition";

export const requestWrites: WriteDefinition<unknown>[] = [];
