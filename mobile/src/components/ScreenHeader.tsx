import type { ComponentProps, ReactElement } from "react";
import { StackHeader } from "../design-system";
import { StatusNotices } from "./StatusNotices";

type ScreenHeaderProps = ComponentProps<typeof StackHeader> & ComponentProps<typeof StatusNotices>;

/** The header of a signed-in stack screen. */
export function ScreenHeader({ updatedAt, ...headerProps }: ScreenHeaderProps): ReactElement {
  return (
    <>
      <StackHeader {...headerProps} />
      <StatusNotices updatedAt={updatedAt} />
    </>
  );
}
