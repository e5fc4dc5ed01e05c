import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../design-system";
import { SignOutSheet } from "./SignOutSheet";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        label={t("settings.signOut.action")}
        onPress={() => setIsSheetVisible(true)}
      />
      <SignOutSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
