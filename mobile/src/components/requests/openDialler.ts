import { Linking } from "react-native";
import { showToast } from "../../design-system";
import { formatIdentifier } from "../../domain/phoneNumber";
import { i18n } from "../../i18n";

/** Shows `phoneNumber` in a toast when the device has no dialler. */
export function openDialler(phoneNumber: string): void {
  Linking.openURL(`tel:${phoneNumber.replace(/\s/g, "")}`).catch(() =>
    showToast({
      kind: "error",
      message: i18n.t("support.diallerUnavailable", { number: formatIdentifier(phoneNumber) }),
    }),
  );
}
