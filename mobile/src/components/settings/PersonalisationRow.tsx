import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "../../design-system";
import { useEnqueueWrite } from "../../hooks/useEnqueueWrite";
import { useCurrentUser, useIsReadOnly } from "../../hooks/user/useCurrentUser";
import { updateUserWrite } from "../../hooks/user/writes";

export function PersonalisationRow(): ReactElement {
  const { t } = useTranslation();
  const { personalisationEnabled } = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const updateUser = useEnqueueWrite(updateUserWrite);
  return (
    <SwitchRow
      icon="sparkles-outline"
      label={t("settings.personalisation.title")}
      hint={t(`settings.personalisation.${personalisationEnabled ? "on" : "off"}`)}
      isOn={personalisationEnabled}
      isDisabled={isReadOnly}
      onChange={(isOn) => void updateUser({ personalisationEnabled: isOn })}
    />
  );
}
