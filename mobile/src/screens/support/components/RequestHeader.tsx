import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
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

/** Shrinks to one line while the keyboard is open. */
export function RequestHeader({
  avatar,
  title,
  subtitle,
  menuItems,
}: RequestHeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <StackHeader trailing={menuItems.length > 0 && <RequestMenu items={menuItems} />}>
      <Row gap="sm">
        {width / fontScale >= MIN_WIDTH_FOR_AVATAR && avatar}
        <Column fill>
          <Text variant="heading" role="heading" numberOfLines={isKeyboardVisible ? 1 : 2}>
            {title}
          </Text>
          {!isKeyboardVisible && (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
    </StackHeader>
  );
}
