import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  hideToast,
  ListGroup,
  ListRow,
  ScrollScreen,
  showToast,
  StackHeader,
  StateMessage,
} from "../../design-system";
import { usePinStatus, useSavePin } from "../../hooks/pin/usePin";
import type { ScreenProps } from "../../navigation/types";
import { PinCreation } from "./components/PinCreation";
import { PinVerification } from "./components/PinVerification";

type Step = "verification" | "menu" | "creation";

export function PinSettingsScreen({ navigation }: ScreenProps<"PinSettings">): ReactElement {
  const { t } = useTranslation();
  const pinStatus = usePinStatus();
  const { mutate: savePin } = useSavePin();
  const [step, setStep] = useState<Step>(pinStatus?.hasPin ? "verification" : "creation");

  // A toast from the previous screen would cover a row of keys.
  useEffect(() => hideToast(), []);

  function closeScreen(outcome: "saved" | "removed"): void {
    showToast({ message: t(`pin.${outcome}`) });
    navigation.goBack();
  }

  return (
    <ScrollScreen header={<StackHeader title={t("pin.title")} />}>
      {step === "verification" && (
        <PinVerification purpose="verify" onVerified={() => setStep("menu")} />
      )}
      {step === "creation" && <PinCreation onSaved={() => closeScreen("saved")} />}
      {step === "menu" && (
        <>
          <StateMessage
            shape="shield"
            icon="keypad"
            title={t("pin.manage.title")}
            message={t("pin.manage.message")}
          />
          <ListGroup>
            <ListRow
              icon="create-outline"
              label={t("pin.manage.change")}
              onPress={() => setStep("creation")}
            />
            <ListRow
              isDestructive
              icon="lock-open-outline"
              label={t("pin.manage.remove")}
              onPress={() => savePin(null, { onSuccess: () => closeScreen("removed") })}
            />
          </ListGroup>
        </>
      )}
    </ScrollScreen>
  );
}
