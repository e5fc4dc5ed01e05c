import { Children, type ReactElement, type ReactNode } from "react";
import { useIsLargeText } from "../useIsLargeText";
import { Column, Row } from "./Layout";

/** Buttons of equal width side by side, or stacked under large text. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <Column gap="sm">{children}</Column>;
  return (
    <Row gap="sm">
      {Children.map(children, (button) => (button ? <Column fill>{button}</Column> : null))}
    </Row>
  );
}
