import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CodeForm } from "../../components/identifier/CodeForm";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../design-system";
import { formatIdentifier } from "../../domain/phoneNumber";
import {
  useChangeIdentifier,
  useRequestIdentifierCode,
} from "../../hooks/account/useIdentifierChange";
import { useDraft } from "../../hooks/useDraft";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";
import type { ScreenProps } from "../../navigation/types";
import { NewIdentifierForm } from "./components/NewIdentifierForm";

const pendingChangeSchema = z.object({ identifier: z.string(), codeSentAt: z.number() });

export function ChangeIdentifierScreen({
  navigation,
}: ScreenProps<"ChangeIdentifier">): ReactElement {
  const { t } = useTranslation();
  // Stored, because Android may kill the app while the user reads the code.
  const { draft: pendingChange, saveDraft } = useDraft("identifierChange", pendingChangeSchema);
  const codeRequest = useRequestIdentifierCode((newIdentifier) =>
    saveDraft({ identifier: newIdentifier, codeSentAt: Date.now() }),
  );
  const verification = useChangeIdentifier(pendingChange?.identifier ?? "");
  const { identifier } = useCurrentUser();
  const [initialIdentifier] = useState(identifier);
  // Read from the account, so that a change whose response was lost is confirmed too.
  const isChanged = identifier !== initialIdentifier;

  // Every back action, Android's button included, leads from the code to the form.
  usePreventRemove(pendingChange !== undefined && !isChanged, () => {
    verification.reset();
    codeRequest.reset();
    saveDraft(undefined);
  });

  useEffect(() => {
    if (!isChanged) return;
    saveDraft(undefined);
    showToast({
      message: t("settings.identifier.changed", { identifier: formatIdentifier(identifier) }),
    });
    navigation.goBack();
  }, [identifier, isChanged, navigation, saveDraft, t]);

  if (!pendingChange) return <NewIdentifierForm codeRequest={codeRequest} />;
  return (
    <CodeForm
      {...pendingChange}
      header={<ScreenHeader title={t("settings.identifier.title")} />}
      submitLabel={t("settings.identifier.confirm")}
      verification={verification}
      codeRequest={codeRequest}
    />
  );
}
