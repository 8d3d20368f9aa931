import { config } from "@config";
import { ExportDataRow } from "@core/account/components/ExportDataRow";
import { useSignOut } from "@core/auth/hooks";
import { ScrollScreen } from "@core/components/layout/ScrollScreen";
import { Card } from "@core/components/ui/Card";
import { Text } from "@core/components/ui/Text";
import { UserRow } from "@core/profiles/components/UserRow";
import { useOwnProfile } from "@core/profiles/hooks";
import { ContactRow } from "@core/settings/components/ContactRow";
import { HomeDepartmentRow } from "@core/settings/components/HomeDepartmentRow";
import { LanguageRow } from "@core/settings/components/LanguageRow";
import { SettingsGroup } from "@core/settings/components/SettingsGroup";
import { RouteRow, SettingsRow } from "@core/settings/components/SettingsRow";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";

const AVATAR_SIZE = 56;

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const confirmSignOut = useSignOut();

  return (
    <ScrollScreen title={t("settings.title")}>
      <Card>
        <UserRow
          user={profile}
          avatarSize={AVATAR_SIZE}
          subtitle={t("profiles.edit")}
          onPress={() => navigation.navigate("EditProfile")}
        />
      </Card>
      <SettingsGroup title={t("settings.preferences")}>
        <HomeDepartmentRow />
        <RouteRow icon="notifications-outline" title={t("settings.notifications")} routeName="NotificationSettings" />
        <RouteRow icon="mdi:radar" title={t("tabs.Crossings")} routeName="CrossingSettings" />
        <LanguageRow />
      </SettingsGroup>
      <SettingsGroup title={t("settings.account")}>
        <RouteRow icon="swap-horizontal" title={t("auth.accounts.open")} routeName="Accounts" />
        <RouteRow icon="key-outline" title={t("settings.password.title")} routeName="ChangePassword" />
        <RouteRow icon="ban-outline" title={t("friends.blocked.title")} routeName="BlockedAccounts" />
        <ExportDataRow />
      </SettingsGroup>
      <SettingsGroup title={t("settings.about")}>
        <RouteRow icon="document-text-outline" title={t("settings.terms")} routeName="Terms" />
        <RouteRow icon="shield-checkmark-outline" title={t("settings.privacy")} routeName="PrivacyPolicy" />
        <ContactRow title={t("settings.contact")} />
        <RouteRow icon="ribbon-outline" title={t("settings.credits.title")} routeName="Credits" />
      </SettingsGroup>
      <Card>
        <SettingsRow icon="log-out-outline" title={t("auth.signOut.action")} trailing={null} onPress={confirmSignOut} />
        <RouteRow
          icon="trash-outline"
          title={t("account.deletion.title")}
          titleColor={colors.danger}
          routeName="DeleteAccount"
        />
      </Card>
      <Text variant="caption" color={colors.textSecondary} align="center" selectable>
        {t("settings.version", { version: config.appVersion })}
      </Text>
    </ScrollScreen>
  );
}
