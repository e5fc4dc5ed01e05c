import type { ReactElement } from "react";
import { Column, IconTile, Row, Text, type IconName, type Tone } from "../design-system";

interface IntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function Introduction({ icon, tone, title, message }: IntroductionProps): ReactElement {
  return (
    <Column gap="md">
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Text variant="title" role="heading" fill>
          {title}
        </Text>
      </Row>
      <Text tone="secondary">{message}</Text>
    </Column>
  );
}
