import { SavedAccountList } from "@core/auth/components/SavedAccountList";
import { WelcomeHero } from "@core/auth/components/WelcomeHero";
import { MAX_SAVED_ACCOUNT_COUNT, useSavedAccountsStore } from "@core/auth/savedAccounts";
import { BackButton } from "@core/components/layout/BackButton";
import { Screen } from "@core/components/layout/Screen";
import { Button } from "@core/components/ui/Button";
import { Notice } from "@core/components/ui/Notice";
import { Text } from "@core/components/ui/Text";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export default function AccountsScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { accounts, activeUserId } = useSavedAccountsStore();
  const hasAccounts = accounts.length > 0;

  return (
    <Screen isFullBleed>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <WelcomeHero />
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
          <Text variant="title" role="heading">
            {t(hasAccounts ? "auth.accounts.title" : "auth.accounts.firstTitle")}
          </Text>
          <SavedAccountList />
          {accounts.length < MAX_SAVED_ACCOUNT_COUNT ? (
            <>
              <Button
                variant="secondary"
                icon={hasAccounts ? "add" : undefined}
                label={t(hasAccounts ? "auth.accounts.add" : "auth.signIn.action")}
                onPress={() => navigation.navigate("SignIn")}
              />
              <Button label={t("auth.signUp.open")} onPress={() => navigation.navigate("SignUp")} />
            </>
          ) : (
            <Notice
              icon="people-outline"
              title={t("auth.accounts.limit", { maxCount: MAX_SAVED_ACCOUNT_COUNT })}
              message={t("auth.accounts.limitHint")}
            />
          )}
        </View>
      </ScrollView>
      {activeUserId && (
        <View style={[styles.close, { top: insets.top + spacing.sm }]}>
          <BackButton isModal isFilled />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { gap: 10, marginTop: -spacing.xl, paddingHorizontal: spacing.lg },
  close: { position: "absolute", left: spacing.lg },
});
