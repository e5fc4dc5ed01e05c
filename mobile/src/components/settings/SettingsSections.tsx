import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, ListGroup, ListRow, SectionTitle } from "../../design-system";
import { formatIdentifier, isEmailIdentifier } from "../../domain/phoneNumber";
import { usePinStatus } from "../../hooks/pin/usePin";
import { useQueuedWrites } from "../../hooks/useQueuedWrites";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";
import { updateUserWrite } from "../../hooks/user/writes";
import { WriteStatusBadge } from "../WriteStatusBadge";
import { DataRightsSection } from "./DataRightsSection";
import { LanguageRow } from "./LanguageRow";
import { PersonalisationRow } from "./PersonalisationRow";
import { SignOutRow } from "./SignOutRow";

export function SettingsSections(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { identifier, role } = useCurrentUser();
  const hasPin = usePinStatus()?.hasPin;
  const pendingWrites = useQueuedWrites(updateUserWrite, ({ status }) => status === "pending");
  const isBeneficiary = role === "beneficiary";
  const isEmail = isEmailIdentifier(identifier);
  return (
    <>
      <Column gap="md">
        <SectionTitle
          title={t("settings.sections.settings")}
          trailing={pendingWrites.length > 0 && <WriteStatusBadge status="pending" />}
        />
        <ListGroup>
          <LanguageRow />
          {isBeneficiary && <PersonalisationRow />}
          <ListRow
            icon={isEmail ? "mail-outline" : "call-outline"}
            label={t(`settings.identifier.${isEmail ? "email" : "phone"}`)}
            hint={formatIdentifier(identifier)}
            onPress={() => navigation.navigate("ChangeIdentifier")}
          />
          <ListRow
            icon="keypad-outline"
            label={t("pin.title")}
            value={t(`pin.status.${hasPin ? "on" : "off"}`)}
            onPress={() => navigation.navigate("PinSettings")}
          />
        </ListGroup>
      </Column>
      {isBeneficiary && <DataRightsSection />}
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          label={t("privacy.title")}
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
        <ListRow
          icon="information-circle-outline"
          label={t("settings.about.title")}
          onPress={() => navigation.navigate("About")}
        />
        <SignOutRow />
      </ListGroup>
    </>
  );
}
