import type { ReactElement, ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Column, Row, StackHeader, Text, useIsNarrowWindow } from "../../../design-system";
import { RequestMenu, type MenuItem } from "./RequestMenu";

/** The header does not scroll, so under larger text it would leave little room for the messages. */
const MAX_FONT_SCALE = 1.35;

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
  const isNarrowWindow = useIsNarrowWindow();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <StackHeader trailing={menuItems.length > 0 && <RequestMenu items={menuItems} />}>
      <Row gap="sm">
        {!isNarrowWindow && avatar}
        <Column fill>
          <Text
            variant="heading"
            role="heading"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={isKeyboardVisible ? 1 : 2}
          >
            {title}
          </Text>
          {!isKeyboardVisible && (
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
    </StackHeader>
  );
}
