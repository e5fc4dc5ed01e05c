import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Button, Sheet } from "../../design-system";
import { AdvisorPicker } from "./AdvisorPicker";

interface ReassignSheetProps {
  requestId: string;
  theme: Schemas["Theme"];
  /** Null for a first assignment. */
  advisorId: string | null;
  isVisible: boolean;
  onClose: () => void;
}

export function ReassignSheet({
  requestId,
  theme,
  advisorId,
  isVisible,
  onClose,
}: ReassignSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openStaffForm(): void {
    onClose();
    navigation.navigate("StaffForm");
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t(advisorId ? "staff.reassign.title" : "staff.reassign.firstTitle")}
      message={advisorId ? t("staff.reassign.message") : undefined}
      onClose={onClose}
    >
      <AdvisorPicker
        requestId={requestId}
        theme={theme}
        currentAdvisorId={advisorId}
        onAssigned={onClose}
        onAddAdvisor={openStaffForm}
      />
      <Button variant="text" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
