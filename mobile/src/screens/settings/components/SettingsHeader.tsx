import type { ReactElement } from "react";
import { StatusNotices } from "../../../components/StatusNotices";
import { StackHeader } from "../../../design-system";

interface SettingsHeaderProps {
  title: string;
  updatedAt?: number;
  onBack?: () => void;
}

export function SettingsHeader({ updatedAt, ...headerProps }: SettingsHeaderProps): ReactElement {
  return (
    <>
      <StackHeader {...headerProps} />
      <StatusNotices updatedAt={updatedAt} />
    </>
  );
}
