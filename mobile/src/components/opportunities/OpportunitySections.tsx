import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Badge, Card, Column, Notice, Row, SectionTitle, Text } from "../../design-system";
import { useCatalogLabels } from "../../hooks/catalog/useCatalogLabels";
import { useFormatters } from "../../i18n/useFormatters";
import { ContactList } from "./ContactList";
import { FactRow } from "./FactRow";
import type { OpportunitySummary } from "./OpportunityHero";

export type OpportunityContent = OpportunitySummary &
  Omit<
    Schemas["OpportunityDetail"],
    keyof Schemas["OpportunityCard"] | "lat" | "lng" | "missingSkills"
  >;

interface TextSectionProps {
  title: string;
  frenchText: string;
  englishText: string;
}

/** Renders nothing when both texts are empty, and names the language when it falls back. */
function TextSection({ title, frenchText, englishText }: TextSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { language, pickText } = useFormatters();
  const text = pickText(frenchText, englishText);
  if (text === "") return null;

  const isFallback = (language === "fr" ? frenchText : englishText) === "";
  return (
    <Column gap="xs">
      <SectionTitle
        title={title}
        subtitle={isFallback ? t("opportunities.detail.otherLanguageOnly") : undefined}
      />
      <Text tone="secondary" selectable>
        {text}
      </Text>
    </Column>
  );
}

function FactsCard({ opportunity }: { opportunity: OpportunityContent }): ReactElement | null {
  const { t } = useTranslation();
  const { getSectorLabel } = useCatalogLabels();
  const { minEducation, sectors, address } = opportunity;
  if (!minEducation && sectors.length === 0 && address === "") return null;
  return (
    <Card>
      {minEducation && (
        <FactRow
          icon="ribbon-outline"
          label={t("opportunities.detail.minEducation")}
          value={t(`enums.educationLevel.${minEducation}`)}
        />
      )}
      {sectors.length > 0 && (
        <FactRow
          icon="grid-outline"
          label={t("opportunities.detail.sectors", { count: sectors.length })}
          value={sectors.map(getSectorLabel).join(", ")}
        />
      )}
      {address !== "" && (
        <FactRow
          icon="navigate-outline"
          label={t("opportunities.detail.address")}
          value={address}
        />
      )}
    </Card>
  );
}

interface OpportunitySectionsProps {
  opportunity: OpportunityContent;
  /** The skills to tick, because the reader has them. */
  sharedSkills?: string[];
  /** Rendered under the list of skills. */
  skillActions?: ReactNode;
  onOpenContact?: () => void;
}

export function OpportunitySections({
  opportunity,
  sharedSkills = [],
  skillActions,
  onOpenContact,
}: OpportunitySectionsProps): ReactElement {
  const { t } = useTranslation();
  const { getSkillLabel } = useCatalogLabels();
  const skillsTitleKey = opportunity.type === "training" ? "skillsTaught" : "skillsRequired";
  return (
    <Column gap="screen">
      <TextSection
        title={t(`opportunities.detail.about.${opportunity.type}`)}
        frenchText={opportunity.descriptionFr}
        englishText={opportunity.descriptionEn}
      />
      <TextSection
        title={t("opportunities.detail.requirements")}
        frenchText={opportunity.requirementsFr}
        englishText={opportunity.requirementsEn}
      />
      <FactsCard opportunity={opportunity} />
      {opportunity.skills.length > 0 && (
        <Column gap="sm">
          <SectionTitle title={t(`opportunities.detail.${skillsTitleKey}`)} />
          <Row wrap gap="sm">
            {opportunity.skills.map((skill) =>
              sharedSkills.includes(skill) ? (
                <Badge key={skill} icon="checkmark" tone="success" label={getSkillLabel(skill)} />
              ) : (
                <Badge key={skill} label={getSkillLabel(skill)} />
              ),
            )}
          </Row>
        </Column>
      )}
      {skillActions}
      <Column gap="md">
        <TextSection
          title={t("opportunities.detail.howToApply")}
          frenchText={opportunity.howToApplyFr}
          englishText={opportunity.howToApplyEn}
        />
        <Notice
          icon="shield-checkmark-outline"
          tone="warning"
          message={t("opportunities.detail.neverPay")}
        />
        <ContactList opportunity={opportunity} onOpen={onOpenContact} />
      </Column>
    </Column>
  );
}
