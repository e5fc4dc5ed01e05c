import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard } from "react-native";
import { Button, Column, ScrollScreen, StateMessage } from "../../design-system";
import { PinVerification } from "./components/PinVerification";
import { WindowOverlay } from "./components/WindowOverlay";

interface ResetConfirmationProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Not a sheet: on iOS a sheet would open beneath the overlay that holds the lock screen. */
function ResetConfirmation({ onConfirm, onCancel }: ResetConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      footer={
        <>
          <Button label={t("pin.forgotten.confirm")} onPress={onConfirm} />
          <Button variant="text" label={t("common.back")} onPress={onCancel} />
        </>
      }
    >
      <Column justify="center" style={{ flexGrow: 1 }}>
        <StateMessage
          shape="shield"
          icon="key"
          title={t("pin.forgotten.title")}
          message={t("pin.forgotten.message")}
        />
      </Column>
    </ScrollScreen>
  );
}

interface LockScreenProps {
  onUnlock: () => void;
  onReset: () => void;
}

export function LockScreen({ onUnlock, onReset }: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function goBack(): void {
    if (isConfirmingReset) setIsConfirmingReset(false);
    else BackHandler.exitApp();
  }

  return (
    <WindowOverlay label={t("pin.title")} onBack={goBack}>
      {isConfirmingReset ? (
        <ResetConfirmation onConfirm={onReset} onCancel={goBack} />
      ) : (
        <ScrollScreen>
          <PinVerification purpose="unlock" onVerified={onUnlock} />
          <Button
            variant="text"
            label={t("pin.forgotten.action")}
            onPress={() => setIsConfirmingReset(true)}
          />
        </ScrollScreen>
      )}
    </WindowOverlay>
  );
}
