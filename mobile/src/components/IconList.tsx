import type { ReactElement } from "react";
import { Column, LineIcon, Row, Text, type IconName, type Tone } from "../design-system";

interface IconListProps<Name> {
  items: readonly { name: Name; icon: IconName }[];
  tone: Tone;
  getLabel: (name: Name) => string;
}

export function IconList<Name extends string>({
  items,
  tone,
  getLabel,
}: IconListProps<Name>): ReactElement {
  return (
    <Column gap="md" role="list">
      {items.map(({ name, icon }) => (
        <Row key={name} gap="md" align="flex-start" role="listitem">
          <LineIcon name={icon} tone={tone} />
          <Text fill>{getLabel(name)}</Text>
        </Row>
      ))}
    </Column>
  );
}
