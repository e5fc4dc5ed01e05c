import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Badge } from "../../design-system";
import { REQUEST_STATE_APPEARANCES, THEME_APPEARANCES } from "../appearances";

export function ThemeBadge({ theme }: { theme: Schemas["Theme"] }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...THEME_APPEARANCES[theme]} label={t(`enums.theme.${theme}`)} />;
}

export function RequestStateBadge({ state }: { state: Schemas["RequestState"] }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...REQUEST_STATE_APPEARANCES[state]} label={t(`enums.requestState.${state}`)} />;
}
