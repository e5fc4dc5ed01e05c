import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { configureApiClient } from "./api/client";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { colors, ToastHost } from "./design-system";
import { loadFonts } from "./design-system/fonts";
import type { DeviceAdapters } from "./device/deviceAdapters";
import { DeviceContext } from "./hooks/useDevice";
import { SessionContext } from "./hooks/useSession";
import { SignedInNavigator } from "./navigation/SignedInNavigator";
import { SignedOutNavigator } from "./navigation/SignedOutNavigator";
import { checkConnectivity, monitorConnectivity } from "./offline/connectivity";
import { createQueryClient } from "./offline/queryClient";
import { restoreSession } from "./session/sessionLifecycle";
import { useSignInStore } from "./store/signInStore";
import { restoreLanguage } from "./store/languagePreference";

interface AppProps {
  adapters: DeviceAdapters;
  apiUrl: string;
}

/** Returns true once fonts, language and any stored session are loaded. Throws a failure to the error boundary. */
function useStartup({ adapters, apiUrl }: AppProps): boolean {
  const [startup, setStartup] = useState<{ isComplete: boolean; error?: Error }>({
    isComplete: false,
  });

  useEffect(() => {
    configureApiClient(apiUrl, checkConnectivity);
    // The previous process may have ended before it deleted a data export.
    adapters.sharing.deleteTemporaryFiles();
    Promise.all([loadFonts(), restoreLanguage(), restoreSession(adapters)])
      .then(() => setStartup({ isComplete: true }))
      .catch((cause: unknown) =>
        setStartup({ isComplete: false, error: new Error("App startup failed.", { cause }) }),
      )
      .finally(hideSplashScreen);
    return monitorConnectivity();
  }, [adapters, apiUrl]);

  if (startup.error) throw startup.error;
  return startup.isComplete;
}

function AppContent(props: AppProps): ReactElement | null {
  const isStarted = useStartup(props);
  const session = useSignInStore((state) => state.session);
  const [anonymousQueryClient] = useState(createQueryClient);
  if (!isStarted) return null;
  return (
    <SessionContext key={session && `${session.userId}:${session.role}`} value={session}>
      <QueryClientProvider client={session?.queryClient ?? anonymousQueryClient}>
        {session ? <SignedInNavigator /> : <SignedOutNavigator />}
        <ToastHost />
      </QueryClientProvider>
    </SessionContext>
  );
}

export function App(props: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={props.adapters}>
            <StatusBar style="light" />
            <ErrorBoundary>
              <AppContent {...props} />
            </ErrorBoundary>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
