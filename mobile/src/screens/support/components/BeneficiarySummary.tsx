import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { openDialler } from "../../../components/requests/openDialler";
import { RequestTimeline } from "../../../components/requests/RequestTimeline";
import {
  Button,
  ButtonRow,
  Card,
  Column,
  Divider,
  IconLabel,
  Notice,
  spacing,
  Text,
} from "../../../design-system";
import { useSession } from "../../../hooks/useSession";
import { BeneficiaryFacts } from "./BeneficiaryFacts";

/** The header can truncate a longer name, so the card repeats it in full. */
const MAX_HEADER_NAME_LENGTH = 24;

interface BeneficiarySummaryProps {
  request: Schemas["RequestDetail"];
  onRecordCall: () => void;
  onAssign: () => void;
}

export function BeneficiarySummary({
  request,
  onRecordCall,
  onAssign,
}: BeneficiarySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useSession();
  const { advisorName, allowedActions, beneficiary, contactPhone } = request;
  if (!beneficiary)
    return (
      <Column gap="sm">
        <Notice icon="trash-outline" tone="secondary" message={t("support.staff.erasedMessage")} />
        <RequestTimeline request={request} />
      </Column>
    );

  return (
    <Card style={styles.card}>
      {beneficiary.fullName && beneficiary.fullName.length > MAX_HEADER_NAME_LENGTH ? (
        <Text variant="bodyMedium">{beneficiary.fullName}</Text>
      ) : null}
      <BeneficiaryFacts request={request} beneficiary={beneficiary} />
      {role === "coordinator" && (
        <>
          <Divider />
          <IconLabel
            icon="person-outline"
            tone={advisorName ? "primary" : "warning"}
            label={
              advisorName
                ? t("support.staff.advisor", { name: advisorName })
                : t("support.staff.noAdvisor")
            }
          />
        </>
      )}
      {allowedActions.includes("assign") && (
        <Button
          isCompact
          variant={advisorName ? "secondary" : "primary"}
          label={t(advisorName ? "support.staff.reassign" : "support.staff.assign")}
          onPress={onAssign}
        />
      )}
      {contactPhone !== null && allowedActions.includes("record_call") && (
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            icon="call"
            label={t("support.staff.call")}
            onPress={() => openDialler(contactPhone)}
          />
          <Button
            isCompact
            variant="secondary"
            label={t("support.actions.record_call.label")}
            onPress={onRecordCall}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, padding: spacing.md } });
