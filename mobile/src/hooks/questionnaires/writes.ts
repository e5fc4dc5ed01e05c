import type { WriteDefinition } from "../../offline/writeDefinition";

export const questionnaireWrites: WriteDefinition<unknown>[] = [];
