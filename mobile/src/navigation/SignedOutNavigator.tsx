import type { InitialState } from "@react-navigation/native";
import type { ReactElement } from "react";
import { usePendingSignIn } from "../hooks/auth/usePendingSignIn";
import { useSignInStore } from "../store/signInStore";
import { StackNavigator } from "./Stack";
import { authScreens, privacyNoticeScreen } from "./stacks/auth";

export function SignedOutNavigator(): ReactElement | null {
  const { isPending: isLoading, data: pendingSignIn } = usePendingSignIn();
  const endReason = useSignInStore((state) => state.endReason);
  if (isLoading) return null;

  const routes: InitialState["routes"] = [{ name: "Welcome" }];
  if (pendingSignIn || endReason) routes.push({ name: "SignIn" });
  if (pendingSignIn) routes.push({ name: "Code", params: pendingSignIn });

  return (
    <StackNavigator initialState={{ routes }}>
      {authScreens}
      {privacyNoticeScreen}
    </StackNavigator>
  );
}
