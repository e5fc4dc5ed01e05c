import { useNavigation } from "@react-navigation/native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../../api/constants";
import type { Schemas } from "../../../api/types";
import { APPLICATION_STATUS_APPEARANCES } from "../../../components/applications/statusAppearances";
import { Button, OptionSheet } from "../../../design-system";
import type { TrackedApplication } from "../../../hooks/applications/trackedApplication";
import { useApplicationActions } from "../../../hooks/applications/useApplicationActions";

interface StatusActionProps {
  application: TrackedApplication;
  onChanged: () => void;
}

export function StatusAction({ application, onChanged }: StatusActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateApplication } = useApplicationActions(application.opportunity);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = ENUM_VALUES.ApplicationStatus.map((status) => ({
    value: status,
    label: t(`tracker.status.${status}`),
    hint: t(`tracker.statusHint.${status}`),
    icon: APPLICATION_STATUS_APPEARANCES[status].icon,
  }));

  async function changeStatus(status: Schemas["ApplicationStatus"]): Promise<void> {
    if (status !== application.status) {
      if (!(await updateApplication({ status }))) return;
      onChanged();
      if (status === "accepted") void notificationAsync(NotificationFeedbackType.Success);
    }
    // Choosing `interview` again is how the user records a second interview.
    if (status === "interview")
      navigation.navigate("Interview", { opportunityId: application.opportunity.id });
  }

  return (
    <>
      <Button
        icon="swap-vertical"
        label={t("tracker.detail.updateStatus")}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t("tracker.detail.statusTitle")}
        options={options}
        value={application.status}
        onSelect={(status) => void changeStatus(status)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
