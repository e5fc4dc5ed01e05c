import type { ReactElement } from "react";
import {
  Column,
  Icon,
  Row,
  Text,
  type IconName,
  type Tone,
  useIsNarrowWindow,
} from "../../design-system";

export interface FactRowProps {
  icon: IconName;
  label: string;
  value: string;
  labelTone?: Tone;
}

export function FactRow({
  icon,
  label,
  value,
  labelTone = "secondary",
}: FactRowProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Row gap="sm" accessible>
      {!isNarrowWindow && <Icon name={icon} tone="accent" />}
      <Column fill>
        <Text variant="caption" tone={labelTone}>
          {label}
        </Text>
        <Text variant="bodyMedium">{value}</Text>
      </Column>
    </Row>
  );
}
