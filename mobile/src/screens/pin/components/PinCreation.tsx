import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSavePin } from "../../../hooks/pin/usePin";
import { PinPad } from "./PinPad";

/** Asks for a new PIN twice, then stores it. */
export function PinCreation({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate: savePin, isPending } = useSavePin();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const step = firstPin === null ? "choose" : "repeat";

  function submitPin(pin: string): void {
    if (firstPin === null) {
      setFirstPin(pin);
      setHasMismatch(false);
    } else if (pin === firstPin) {
      savePin(pin, { onSuccess: onSaved });
    } else {
      setFirstPin(null);
      setHasMismatch(true);
    }
  }

  return (
    <PinPad
      title={t(`pin.${step}.title`)}
      message={t(`pin.${step}.message`)}
      error={hasMismatch ? t("pin.mismatch") : undefined}
      isBusy={isPending}
      onComplete={submitPin}
    />
  );
}
