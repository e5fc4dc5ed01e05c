import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Button, Sheet } from "../../design-system";
import { AdvisorPicker } from "./AdvisorPicker";

interface AssignmentSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  request: Schemas["RequestSummary"];
  /** Rendered above the advisors. */
  children?: ReactNode;
}

export function AssignmentSheet({
  request,
  children,
  ...sheetProps
}: AssignmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { onClose } = sheetProps;

  function openStaffForm(): void {
    onClose();
    navigation.navigate("StaffForm");
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <AdvisorPicker request={request} onAssigned={onClose} onAddAdvisor={openStaffForm} />
      <Button variant="text" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
