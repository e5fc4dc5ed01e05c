import type { Schemas } from "../../api/types";
import { QuestionnaireResultScreen } from "../../screens/questionnaires/QuestionnaireResultScreen";
import { QuestionnaireScreen } from "../../screens/questionnaires/QuestionnaireScreen";
import { Stack } from "../Stack";

export type QuestionnairesParamList = {
  Questionnaire: { kind: Schemas["Theme"] };
  QuestionnaireResult: { kind: Schemas["Theme"] };
};

export const questionnairesScreens = (
  <>
    <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
    <Stack.Screen name="QuestionnaireResult" component={QuestionnaireResultScreen} />
  </>
);
