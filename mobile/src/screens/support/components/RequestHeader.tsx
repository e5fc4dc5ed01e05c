import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Column, Row, StackHeader, Text } from "../../../design-system";
import { RequestMenu, type MenuItem } from "./RequestMenu";

/** In a narrower window (width divided by font scale), the title needs the avatar's space. */
const MIN_WIDTH_FOR_AVATAR = 340;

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
  const { width, fontScale } = useWindowDimensions();
  return (
    <StackHeader trailing={<RequestMenu items={menuItems} />}>
      <Row gap="sm">
        {width / fontScale >= MIN_WIDTH_FOR_AVATAR && avatar}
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
