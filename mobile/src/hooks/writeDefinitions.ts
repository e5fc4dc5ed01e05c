import type { WriteDefinition } from "../offline/writeDefinition";
import { applicationWrites } from "./applications/writes";
import { favouriteWrites } from "./favourites/writes";
import { photoWrites } from "./photos/writes";
import { profileWrites } from "./profile/writes";
import { questionnaireWrites } from "./questionnaires/writes";
import { requestWrites } from "./requests/writes";
import { userWrites } from "./user/writes";

const WRITE_DEFINITIONS = [
  ...applicationWrites,
  ...favouriteWrites,
  ...photoWrites,
  ...profileWrites,
  ...questionnaireWrites,
  ...requestWrites,
  ...userWrites,
];

export function getWriteDefinition(type: string): WriteDefinition<unknown> {
  const definition = WRITE_DEFINITIONS.find((candidate) => candidate.type === type);
  if (!definition) throw new Error(`No write definition has type "${type}".`);
  return definition;
}
