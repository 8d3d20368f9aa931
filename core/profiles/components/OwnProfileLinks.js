import { Card } from "@core/components/ui/Card";
import { ModerationRows } from "@core/moderation/components/ModerationRows";
import { RouteRow } from "@core/settings/components/SettingsRow";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export function OwnProfileLinks() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <RouteRow icon="calendar-outline" title={t("gatherings.mine.title")} routeName="MyGatherings" />
      <ModerationRows />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
});
