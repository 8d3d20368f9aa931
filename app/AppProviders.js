import { useSavedAccountsStore } from "@core/auth/savedAccounts";
import { Screen } from "@core/components/layout/Screen";
import { ToastHost } from "@core/components/layout/ToastHost";
import { EmptyState } from "@core/components/ui/EmptyState";
import { i18n } from "@core/i18n";
import { removeStoredCache } from "@core/lib/queryPersistence";
import { ServicesContext } from "@core/lib/services";
import { ActionSheetProvider } from "@expo/react-native-action-sheet";
import { colors } from "@themes";
import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useSplashScreenDismissal } from "./useSplashScreenDismissal";

// Stored data that caused the crash would cause it again after every restart.
function discardActiveCache() {
  removeStoredCache(useSavedAccountsStore.getState().activeUserId).catch(console.error);
}

function CrashScreen({ resetErrorBoundary }) {
  useSplashScreenDismissal(true);
  return (
    <Screen>
      <EmptyState
        icon="mdi:car-wrench"
        title={i18n.t("states.crashTitle")}
        message={i18n.t("states.crashMessage")}
        action={{ label: i18n.t("states.restart"), icon: "refresh", onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="light" />
              <ActionSheetProvider useCustomActionSheet>
                <ErrorBoundary FallbackComponent={CrashScreen} onReset={discardActiveCache}>
                  {children}
                </ErrorBoundary>
              </ActionSheetProvider>
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
