import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CodeForm } from "../../components/identifier/CodeForm";
import { StackHeader } from "../../design-system";
import { useRequestCode, useVerifyCode } from "../../hooks/auth/useSignInCode";
import { useDevice } from "../../hooks/useDevice";
import type { ScreenProps } from "../../navigation/types";
import { signIn } from "../../session/sessionLifecycle";
import { deletePendingSignIn } from "../../store/pendingSignIn";

export function CodeScreen({ navigation, route }: ScreenProps<"Code">): ReactElement {
  const { t } = useTranslation();
  const adapters = useDevice();
  const verification = useVerifyCode(route.params.identifier, (session) =>
    signIn(adapters, session),
  );
  const codeRequest = useRequestCode((pendingSignIn) => navigation.setParams(pendingSignIn));

  useEffect(
    () =>
      navigation.addListener(
        "beforeRemove",
        () => void deletePendingSignIn(adapters.secureStorage),
      ),
    [adapters, navigation],
  );

  return (
    <CodeForm
      {...route.params}
      header={<StackHeader />}
      submitLabel={t("auth.code.submit")}
      verification={verification}
      codeRequest={codeRequest}
    />
  );
}
