import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { REQUEST_STATE_APPEARANCES } from "../../../components/appearances";
import { Button, Notice, Row } from "../../../design-system";
import { EndedRequestNotice } from "./EndedRequestNotice";

interface StaffRequestStatusProps {
  request: Schemas["RequestDetail"];
  onResolve: () => void;
}

/** Ends a staff thread. Resolving is suggested only once the beneficiary's last message has a reply. */
export function StaffRequestStatus({
  request: { allowedActions, beneficiary, state, waitingSince },
  onResolve,
}: StaffRequestStatusProps): ReactElement {
  const { t } = useTranslation();
  if (allowedActions.includes("resolve") && waitingSince === null) {
    return (
      <Row justify="center">
        <Button
          isCompact
          variant="secondary"
          icon="checkmark-circle-outline"
          label={t("support.actions.resolve.label")}
          onPress={onResolve}
        />
      </Row>
    );
  }
  if (state === "resolved" && beneficiary)
    return <Notice {...REQUEST_STATE_APPEARANCES.resolved} message={t("support.staff.resolved")} />;
  return <EndedRequestNotice state={state} />;
}
