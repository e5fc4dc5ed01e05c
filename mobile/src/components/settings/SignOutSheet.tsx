import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../design-system";
import { useHasUnsentWork } from "../../hooks/account/useHasUnsentWork";
import { useDevice } from "../../hooks/useDevice";
import { signOut } from "../../session/sessionLifecycle";

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet(props: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const adapters = useDevice();
  const hasUnsentWork = useHasUnsentWork();
  return (
    <ConfirmSheet
      {...props}
      isDestructive={hasUnsentWork}
      icon={hasUnsentWork ? "warning" : "log-out"}
      title={t(`settings.signOut.${hasUnsentWork ? "unsentTitle" : "title"}`)}
      message={t(`settings.signOut.${hasUnsentWork ? "unsentMessage" : "message"}`)}
      confirmLabel={t(`settings.signOut.${hasUnsentWork ? "unsentConfirm" : "confirm"}`)}
      cancelLabel={t("settings.signOut.cancel")}
      onConfirm={() => void signOut(adapters)}
    />
  );
}
