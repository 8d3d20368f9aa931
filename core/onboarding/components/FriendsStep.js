import { BottomBar } from "@core/components/layout/BottomBar";
import { IntroTitle } from "@core/components/layout/IntroPage";
import { Button } from "@core/components/ui/Button";
import { Text } from "@core/components/ui/Text";
import { FriendSuggestions } from "@core/friends/components/FriendSuggestions";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export function FriendsStep({ onDone }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.intro}>
        <IntroTitle>{t("onboarding.friends.title")}</IntroTitle>
        <Text color={colors.textSecondary}>{t("onboarding.friends.message")}</Text>
      </View>
      <FriendSuggestions />
      <BottomBar>
        <Button label={t("common.continue")} onPress={onDone} style={styles.action} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  action: { flex: 1 },
});
