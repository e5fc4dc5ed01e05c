import { CodeScreen } from "../../screens/auth/CodeScreen";
import { PrivacyNoticeScreen } from "../../screens/auth/PrivacyNoticeScreen";
import { SignInScreen } from "../../screens/auth/SignInScreen";
import { WelcomeScreen } from "../../screens/auth/WelcomeScreen";
import type { PendingSignIn } from "../../store/pendingSignIn";
import { Stack } from "../Stack";

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  Code: PendingSignIn;
  PrivacyNotice: undefined;
};

export const authScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </>
);

export const privacyNoticeScreen = (
  <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
);
