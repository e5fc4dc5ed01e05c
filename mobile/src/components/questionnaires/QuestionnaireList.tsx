import type { ReactElement } from "react";

export function QuestionnaireList(): ReactElement | null {
  return null;
}
