import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text } from "../../design-system";

const RESEND_DELAY_SECONDS = 45;

interface ResendCodeButtonProps {
  /** Epoch milliseconds. */
  codeSentAt: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendCodeButton({
  codeSentAt,
  isLoading,
  onPress,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  // Computed from the clock, because timers are suspended while the user is in the SMS app.
  const remainingSeconds =
    RESEND_DELAY_SECONDS - Math.max(0, Math.floor((now - codeSentAt) / 1000));
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (isWaiting)
    return (
      <Text tone="secondary" align="center">
        {t("auth.code.resendIn", { seconds: remainingSeconds })}
      </Text>
    );
  return (
    <Button
      isCompact
      variant="secondary"
      icon="refresh"
      label={t("auth.code.resend")}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
