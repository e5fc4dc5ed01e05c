import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { Schemas } from "../../api/types";
import { CodeForm } from "../../components/identifier/CodeForm";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../design-system";
import { formatIdentifier } from "../../domain/phoneNumber";
import {
  useChangeIdentifier,
  useRequestIdentifierCode,
} from "../../hooks/account/useIdentifierChange";
import { useDraft } from "../../hooks/useDraft";
import type { ScreenProps } from "../../navigation/types";
import { NewIdentifierForm } from "./components/NewIdentifierForm";

const pendingChangeSchema = z.object({ identifier: z.string(), codeSentAt: z.number() });

export function ChangeIdentifierScreen({
  navigation,
}: ScreenProps<"ChangeIdentifier">): ReactElement {
  const { t } = useTranslation();
  // Stored, because Android may kill the app while the user reads the code.
  const { draft: pendingChange, saveDraft } = useDraft("identifierChange", pendingChangeSchema);
  const codeRequest = useRequestIdentifierCode((identifier) =>
    saveDraft({ identifier, codeSentAt: Date.now() }),
  );
  const verification = useChangeIdentifier(pendingChange?.identifier ?? "", closeScreen);

  useEffect(
    () => navigation.addListener("beforeRemove", () => saveDraft(undefined)),
    [navigation, saveDraft],
  );

  function closeScreen({ identifier }: Schemas["User"]): void {
    showToast({
      message: t("settings.identifier.changed", { identifier: formatIdentifier(identifier) }),
    });
    if (navigation.isFocused()) navigation.goBack();
  }

  function returnToForm(): void {
    verification.reset();
    codeRequest.reset();
    saveDraft(undefined);
  }

  if (!pendingChange) return <NewIdentifierForm codeRequest={codeRequest} />;
  return (
    <CodeForm
      {...pendingChange}
      header={<ScreenHeader title={t("settings.identifier.title")} onBack={returnToForm} />}
      submitLabel={t("settings.identifier.confirm")}
      verification={verification}
      codeRequest={codeRequest}
    />
  );
}
