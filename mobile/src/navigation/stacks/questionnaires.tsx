import type { Schemas } from "../../api/types";

export type QuestionnairesParamList = { Questionnaire: { kind: Schemas["Theme"] } };

export const questionnairesScreens = <></>;
