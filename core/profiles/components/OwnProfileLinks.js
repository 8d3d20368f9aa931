import { Card } from "@core/components/ui/Card";
import { ModerationRows } from "@core/moderation/components/ModerationRows";
import { SettingsRow } from "@core/settings/components/SettingsRow";
import { useNavigation } from "@react-navigation/native";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export function OwnProfileLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <SettingsRow
        icon="calendar-outline"
        title={t("gatherings.mine.title")}
        onPress={() => navigation.navigate("MyGatherings")}
      />
      <ModerationRows />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
});
