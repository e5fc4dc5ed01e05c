import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { CATEGORY_ICONS } from "../../../components/appearances";
import { LatestResults } from "../../../components/questionnaires/LatestResults";
import { Divider, IconLabel, Row, spacing, type IconName } from "../../../design-system";
import { useFormatters } from "../../../i18n/useFormatters";

const CHANNEL_ICONS: Record<Schemas["ContactChannel"], IconName> = {
  in_app: "chatbubble-outline",
  phone: "call-outline",
  sms: "chatbox-ellipses-outline",
};

export interface BeneficiaryProps {
  request: Schemas["RequestDetail"];
  beneficiary: Schemas["RequestBeneficiary"];
}

/** What staff need before replying. The server sends questionnaire results to the assigned advisor only. */
export function BeneficiaryFacts({
  request: { contactChannel, questionnaireResults },
  beneficiary,
}: BeneficiaryProps): ReactElement {
  const { t } = useTranslation();
  const location = useFormatters().formatLocation(beneficiary);
  const { category, birthYear, language } = beneficiary;
  return (
    <>
      <Row wrap style={styles.facts}>
        {category && (
          <IconLabel icon={CATEGORY_ICONS[category]} label={t(`enums.category.${category}`)} />
        )}
        {location !== "" && <IconLabel icon="location-outline" label={location} />}
        {birthYear !== null && (
          <IconLabel icon="calendar-outline" label={t("support.staff.born", { year: birthYear })} />
        )}
        <IconLabel icon="language-outline" label={t(`support.staff.language.${language}`)} />
        <IconLabel
          icon={CHANNEL_ICONS[contactChannel]}
          label={t(`support.staff.channel.${contactChannel}`)}
        />
      </Row>
      {questionnaireResults && (
        <>
          <Divider />
          <LatestResults results={questionnaireResults} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: spacing.md, rowGap: spacing.xs } });
