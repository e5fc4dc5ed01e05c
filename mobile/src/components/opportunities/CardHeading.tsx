import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import {
  Column,
  IconTile,
  Row,
  Text,
  useIsLargeText,
  useIsNarrowWindow,
} from "../../design-system";
import { isOpportunityClosed } from "../../domain/deadline";
import { isLongTitle } from "../../domain/isLongTitle";
import { useFormatters } from "../../i18n/useFormatters";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../appearances";
import { ClosedBadge } from "./ClosedBadge";

interface CardHeadingProps {
  opportunity: Schemas["OpportunityCard"];
  trailing: ReactNode;
}

/** The type, title and organiser of a card. A title that needs the full width goes under the first row. */
export function CardHeading({ opportunity, trailing }: CardHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { pickText } = useFormatters();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const { tone, icon } = OPPORTUNITY_TYPE_APPEARANCES[opportunity.type];
  const title = pickText(opportunity.titleFr, opportunity.titleEn);
  const isTitleInline = !isLargeText && !isLongTitle(title);
  const titleBlock = (
    <Column>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" tone="secondary">
        {opportunity.organiser}
      </Text>
    </Column>
  );

  return (
    <Column gap="sm">
      <Row gap="md" align={isTitleInline ? "flex-start" : "center"}>
        {!isNarrowWindow && <IconTile name={icon} tone={tone} />}
        <Column fill>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="captionMedium" tone={tone}>
              {t(`enums.opportunityType.${opportunity.type}`)}
            </Text>
            {isOpportunityClosed(opportunity) && <ClosedBadge />}
          </Row>
          {isTitleInline && titleBlock}
        </Column>
        {trailing}
      </Row>
      {!isTitleInline && titleBlock}
    </Column>
  );
}
