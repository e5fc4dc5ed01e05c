import type { ReactElement, ReactNode } from "react";
import { Column, Row, StackHeader, Text } from "../../../design-system";
import { RequestMenu, type MenuItem } from "./RequestMenu";

interface RequestHeaderProps {
  avatar: ReactNode;
  title: string;
  subtitle: string;
  menuItems: MenuItem[];
}

export function RequestHeader({
  avatar,
  title,
  subtitle,
  menuItems,
}: RequestHeaderProps): ReactElement {
  return (
    <StackHeader trailing={<RequestMenu items={menuItems} />}>
      <Row gap="sm">
        {avatar}
        <Column fill>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        </Column>
      </Row>
    </StackHeader>
  );
}
