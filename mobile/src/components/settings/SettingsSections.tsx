import type { ReactElement } from "react";

export function SettingsSections(): ReactElement | null {
  return null;
}
