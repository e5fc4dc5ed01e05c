import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button, ScrollScreen, StateMessage } from "../../design-system";
import { PinVerification } from "./components/PinVerification";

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

  // Not a sheet: on iOS a sheet would open beneath the overlay that holds this screen.
  if (isConfirmingReset) {
    return (
      <ScrollScreen
        footer={
          <>
            <Button label={t("pin.forgotten.confirm")} onPress={onReset} />
            <Button
              variant="text"
              label={t("common.back")}
              onPress={() => setIsConfirmingReset(false)}
            />
          </>
        }
      >
        <StateMessage
          shape="shield"
          icon="key"
          title={t("pin.forgotten.title")}
          message={t("pin.forgotten.message")}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <PinVerification purpose="unlock" onVerified={onUnlock} />
      <Button
        variant="text"
        label={t("pin.forgotten.action")}
        onPress={() => setIsConfirmingReset(true)}
      />
    </ScrollScreen>
  );
}
