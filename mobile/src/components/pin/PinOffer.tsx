import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  IconTile,
  Row,
  showToast,
  Text,
  useIsLargeText,
} from "../../design-system";
import { usePinStatus, useSavePin } from "../../hooks/pin/usePin";

/** Renders nothing once the user has chosen a PIN or declined. */
export function PinOffer(): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const pinStatus = usePinStatus();
  const { mutate: savePin } = useSavePin();
  if (!pinStatus || pinStatus.hasAnsweredOffer) return null;

  function declineOffer(): void {
    savePin(null, {
      onSuccess: () => showToast({ kind: "info", message: t("pin.offer.declined") }),
    });
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        {!isLargeText && <IconTile name="keypad" tone="info" size={38} />}
        <Column fill>
          <Text variant="bodyBold">{t("pin.offer.title")}</Text>
          <Text variant="caption" tone="secondary">
            {t("pin.offer.message")}
          </Text>
        </Column>
      </Row>
      <Row gap="xs" justify="flex-end" wrap>
        <Button variant="text" label={t("pin.offer.decline")} onPress={declineOffer} />
        <Button
          isCompact
          variant="secondary"
          label={t("pin.offer.accept")}
          onPress={() => navigation.navigate("PinSettings")}
        />
      </Row>
    </Card>
  );
}
