import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { REQUEST_STATE_APPEARANCES } from "../../../components/appearances";
import { Notice } from "../../../design-system";

/** Explains why there is no composer. Renders nothing for an active request. */
export function EndedRequestNotice({
  state,
}: {
  state: Schemas["RequestState"];
}): ReactElement | null {
  const { t } = useTranslation();
  if (state !== "closed" && state !== "cancelled") return null;
  return <Notice {...REQUEST_STATE_APPEARANCES[state]} message={t(`support.detail.${state}`)} />;
}
