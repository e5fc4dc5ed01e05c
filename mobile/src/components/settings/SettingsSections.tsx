import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, ListGroup, SectionTitle } from "../../design-system";
import { useSession } from "../../hooks/useSession";
import { LanguageRow } from "./LanguageRow";
import { PersonalisationRow } from "./PersonalisationRow";
import { SignOutRow } from "./SignOutRow";

export function SettingsSections(): ReactElement {
  const { t } = useTranslation();
  const isBeneficiary = useSession().role === "beneficiary";
  return (
    <Column gap="md">
      <SectionTitle title={t("settings.sections.settings")} />
      <ListGroup>
        <LanguageRow />
        {isBeneficiary && <PersonalisationRow />}
        <SignOutRow />
      </ListGroup>
    </Column>
  );
}
