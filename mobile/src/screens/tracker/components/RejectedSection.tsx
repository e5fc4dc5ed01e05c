import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../../../components/appearances";
import {
  Card,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  SectionTitle,
  Text,
  useIsLargeText,
} from "../../../design-system";
import { useAlternativeOpportunities } from "../../../hooks/applications/useAlternativeOpportunities";
import { useFormatters } from "../../../i18n/useFormatters";

export function RejectedSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText, formatLocation } = useFormatters();
  const isLargeText = useIsLargeText();
  const opportunities = useAlternativeOpportunities();
  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile name="leaf" tone="teal" />
          <Text fill variant="heading" role="heading">
            {t("tracker.rejected.title")}
          </Text>
        </Row>
        <Text tone="secondary">{t("tracker.rejected.message")}</Text>
      </Card>
      {opportunities.length > 0 && (
        <Column gap="md">
          <SectionTitle title={t("tracker.rejected.suggestions")} />
          <ListGroup>
            {opportunities.map((opportunity) => {
              const { icon, tone } = OPPORTUNITY_TYPE_APPEARANCES[opportunity.type];
              return (
                <ListRow
                  key={opportunity.id}
                  leading={isLargeText ? null : <IconTile name={icon} tone={tone} size={40} />}
                  label={pickText(opportunity.titleFr, opportunity.titleEn)}
                  hint={formatLocation(opportunity)}
                  onPress={() =>
                    navigation.navigate("OpportunityDetail", { opportunityId: opportunity.id })
                  }
                />
              );
            })}
          </ListGroup>
        </Column>
      )}
    </>
  );
}
