import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Checkbox } from "../../../design-system";
import type { RequestFormControl } from "../requestFormSchema";

/** Renders nothing on the SMS channel, where the server always announces a reply. */
export function NotifyCheckbox({ control }: { control: RequestFormControl }): ReactElement | null {
  const { t } = useTranslation();
  const channel = useWatch({ control, name: "contactChannel" });
  const { value, onChange } = useController({ control, name: "notifyOnReply" }).field;
  if (channel === "sms") return null;
  return <Checkbox label={t("newRequest.contact.notify")} isChecked={value} onChange={onChange} />;
}
