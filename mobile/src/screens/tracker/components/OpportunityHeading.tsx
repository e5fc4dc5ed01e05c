import type { ReactElement, ReactNode } from "react";
import type { Schemas } from "../../../api/types";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../../../components/appearances";
import { Column, Icon, IconTile, Row, Text, useIsNarrowWindow } from "../../../design-system";
import { isLongTitle } from "../../../domain/isLongTitle";
import { useFormatters } from "../../../i18n/useFormatters";

interface OpportunityHeadingProps {
  opportunity: Schemas["OpportunityCard"];
  subtitle: string;
  overline?: string | null;
  /** Rendered in place of the icon of the opportunity's type. */
  leading?: ReactNode;
}

export function OpportunityHeading({
  opportunity,
  subtitle,
  overline,
  leading,
}: OpportunityHeadingProps): ReactElement {
  const { pickText } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const { icon, tone } = OPPORTUNITY_TYPE_APPEARANCES[opportunity.type];
  const title = pickText(opportunity.titleFr, opportunity.titleEn);
  const typeIcon = isNarrowWindow ? null : <IconTile name={icon} tone={tone} />;
  return (
    <Row gap="md">
      {!isLongTitle(title) && (leading ?? typeIcon)}
      <Column fill>
        {overline ? (
          <Text variant="captionMedium" tone="accent">
            {overline}
          </Text>
        ) : null}
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} tone="tertiary" />
    </Row>
  );
}
