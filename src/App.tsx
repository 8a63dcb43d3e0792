import { useFonts } from "expo-font";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { iconFont } from "./components/ui/Icon";
import { Screen } from "./components/ui/Screen";
import { ToastProvider } from "./components/ui/Toast";
import { OnboardingGate } from "./features/auth/OnboardingGate";
import { SignInFlow } from "./features/auth/SignInFlow";
import { ServicesContext, SessionContext, SessionControllerContext } from "./hooks/contexts";
import { getDeviceLanguage } from "./locales/deviceLanguage";
import { i18n } from "./locales/i18n";
import { startFeatures } from "./navigation/features";
import { MainNavigator } from "./navigation/MainNavigator";
import type { AppServices } from "./services/AppServices";
import { createSessionController, type SessionState } from "./services/session/sessionController";
import { ThemeProvider } from "./styles/ThemeProvider";
import { fontAssets } from "./styles/typography";

void preventAutoHideAsync();
void i18n.changeLanguage(getDeviceLanguage());

export function App({ services }: { services: AppServices }) {
  const [controller] = useState(() => createSessionController(services, startFeatures));
  const sessionState = useStore(controller.store);
  const [areFontsLoaded] = useFonts({ ...fontAssets, ...iconFont });
  const isReady = areFontsLoaded && sessionState.status !== "restoring";

  useEffect(() => {
    void controller.restoreSession();
    return () => void controller.close();
  }, [controller]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionControllerContext value={controller}>
              <ThemeProvider>
                <ErrorBoundary>
                  <ToastProvider>
                    {areFontsLoaded && <SessionContent state={sessionState} />}
                  </ToastProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </SessionControllerContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SessionContent({ state }: { state: SessionState }) {
  switch (state.status) {
    case "restoring":
      return <Screen>{null}</Screen>;
    case "signedOut":
      return <SignInFlow />;
    case "signedIn":
      return (
        <SessionContext value={state.session}>
          <OnboardingGate>
            <MainNavigator />
          </OnboardingGate>
        </SessionContext>
      );
  }
}

const styles = StyleSheet.create({ root: { flex: 1 } });
