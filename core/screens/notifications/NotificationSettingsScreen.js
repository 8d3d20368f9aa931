import { OFFLINE_BANNER_HEIGHT, OfflineBanner } from "@core/components/layout/OfflineBanner";
import { QueryFallback } from "@core/components/layout/QueryFallback";
import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { useBottomInset } from "@core/components/layout/useBottomInset";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { PushPermissionCard } from "@core/notifications/components/PushPermissionCard";
import { PushPreferenceList } from "@core/notifications/components/PushPreferenceList";
import { usePushPreferences } from "@core/notifications/hooks";
import { sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = usePushPreferences();
  const paddingBottom = useBottomInset() + OFFLINE_BANNER_HEIGHT;
  return (
    <Screen>
      <ScreenHeader title={t("notifications.settings.title")} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <PushPermissionCard topic="inbox" />
        {query.data ? (
          <PushPreferenceList preferences={query.data} />
        ) : (
          <QueryFallback query={query} skeleton={<ListSkeleton pictureSize={sizes.touchTarget} />} />
        )}
      </ScrollView>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
});
