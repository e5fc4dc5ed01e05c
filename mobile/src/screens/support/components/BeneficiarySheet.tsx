import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestTimeline } from "../../../components/requests/RequestTimeline";
import {
  Button,
  Card,
  Column,
  Divider,
  IconLabel,
  SectionTitle,
  Sheet,
  Text,
} from "../../../design-system";
import { formatIdentifier } from "../../../domain/phoneNumber";
import { useCatalogLabels } from "../../../hooks/catalog/useCatalogLabels";
import { BeneficiaryFacts, type BeneficiaryProps } from "./BeneficiaryFacts";

function BackgroundCard({
  beneficiary,
}: Pick<BeneficiaryProps, "beneficiary">): ReactElement | null {
  const { t } = useTranslation();
  const { getSectorLabel, getSkillLabel } = useCatalogLabels();
  const { gender, educationLevel, experienceYears, sectors, skills } = beneficiary;
  const fields = [
    { label: t("support.staff.gender"), value: gender && t(`enums.gender.${gender}`) },
    {
      label: t("support.staff.education"),
      value: educationLevel && t(`enums.educationLevel.${educationLevel}`),
    },
    { label: t("support.staff.experience"), value: experienceYears?.toString() },
    { label: t("support.staff.sectors"), value: sectors.map(getSectorLabel).join(", ") },
    { label: t("support.staff.skills"), value: skills.map(getSkillLabel).join(", ") },
  ].filter((field) => field.value);
  if (fields.length === 0) return null;

  return (
    <Card>
      {fields.map(({ label, value }) => (
        <Column key={label}>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text>{value}</Text>
        </Column>
      ))}
    </Card>
  );
}

interface BeneficiarySheetProps extends BeneficiaryProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
}

export function BeneficiarySheet({
  request,
  beneficiary,
  ...sheetProps
}: BeneficiarySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Card>
        <BeneficiaryFacts request={request} beneficiary={beneficiary} />
        {request.contactPhone !== null && (
          <>
            <Divider />
            <IconLabel
              icon="call-outline"
              tone="primary"
              label={formatIdentifier(request.contactPhone)}
            />
          </>
        )}
      </Card>
      <BackgroundCard beneficiary={beneficiary} />
      <SectionTitle title={t("support.staff.history")} />
      <RequestTimeline request={request} />
      <Button variant="secondary" label={t("common.close")} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
