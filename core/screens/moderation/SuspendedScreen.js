import { useSignOut } from "@core/auth/hooks";
import { QueryFallback } from "@core/components/layout/QueryFallback";
import { Screen } from "@core/components/layout/Screen";
import { useBottomInset } from "@core/components/layout/useBottomInset";
import { Card } from "@core/components/ui/Card";
import { EmptyState } from "@core/components/ui/EmptyState";
import { Notice } from "@core/components/ui/Notice";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { useSuspension } from "@core/moderation/hooks";
import { useOwnProfile } from "@core/profiles/hooks";
import { ContactRow } from "@core/settings/components/ContactRow";
import { RouteRow, SettingsRow } from "@core/settings/components/SettingsRow";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

function SuspensionReason() {
  const { t } = useTranslation();
  const query = useSuspension();
  return query.data ? (
    <Notice
      icon="chatbox-ellipses-outline"
      color={colors.danger}
      title={t("moderation.reason")}
      message={query.data.reason}
    />
  ) : (
    <QueryFallback isCompact query={query} skeleton={<ListSkeleton rowCount={1} pictureSize={44} />} empty={null} />
  );
}

export default function SuspendedScreen() {
  const { t } = useTranslation();
  const { handle } = useOwnProfile();
  const confirmSignOut = useSignOut();
  const paddingBottom = useBottomInset();

  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <EmptyState
          icon="hand-left-outline"
          title={t("moderation.suspended.title")}
          message={t("moderation.suspended.message", { handle })}
        />
        <SuspensionReason />
        <Card>
          <ContactRow title={t("moderation.suspended.appeal")} />
          <RouteRow icon="document-text-outline" title={t("settings.terms")} routeName="Terms" />
        </Card>
        <Card>
          <RouteRow icon="swap-horizontal" title={t("auth.accounts.open")} routeName="Accounts" />
          <SettingsRow
            icon="log-out-outline"
            title={t("auth.signOut.action")}
            trailing={null}
            onPress={confirmSignOut}
          />
          <RouteRow
            icon="trash-outline"
            title={t("moderation.suspended.deleteAccount")}
            titleColor={colors.danger}
            routeName="DeleteAccount"
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.lg },
});
