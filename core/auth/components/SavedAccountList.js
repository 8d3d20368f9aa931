import { Card } from "@core/components/ui/Card";
import { Icon } from "@core/components/ui/Icon";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useServices } from "@core/lib/services";
import { showErrorToast } from "@core/lib/toast";
import { UserRow } from "@core/profiles/components/UserRow";
import { useNavigation } from "@react-navigation/native";
import { colors, sizes } from "@themes";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useAccountSwitch, useSignOut } from "../hooks";
import { removeSavedAccount, useSavedAccountsStore } from "../savedAccounts";

const AVATAR_SIZE = 48;

function ActiveAccountRow({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSignOut = useSignOut();
  return (
    <Card style={styles.active}>
      <UserRow
        user={account}
        avatarSize={AVATAR_SIZE}
        label={t("auth.accounts.active", { name: account.display_name, handle: account.handle })}
        onPress={() => navigation.goBack()}
        trailing={
          <Row gap={0}>
            <Icon name="checkmark-circle" size={24} color={colors.accent} />
            <IconButton
              icon="log-out-outline"
              iconSize={22}
              color={colors.textSecondary}
              label={t("auth.signOut.action")}
              onPress={confirmSignOut}
            />
          </Row>
        }
      />
    </Card>
  );
}

function InactiveAccountRow({ account, isPending, disabled, onSelect }) {
  const { t } = useTranslation();
  const services = useServices();
  const { confirmAction } = useActionMenu();
  const removalLabel = t("auth.accounts.remove", { handle: account.handle });

  async function confirmRemoval() {
    if (await confirmAction({ title: removalLabel, message: t("auth.signOut.message"), label: t("common.remove") })) {
      await removeSavedAccount(services, account.user_id).catch(showErrorToast);
    }
  }

  return (
    <Card>
      <UserRow
        user={account}
        avatarSize={AVATAR_SIZE}
        disabled={disabled}
        onPress={() => onSelect(account.user_id)}
        trailing={
          isPending ? (
            <ActivityIndicator color={colors.accent} aria-label={t("auth.accounts.switching")} style={styles.spinner} />
          ) : (
            <IconButton
              icon="ellipsis-horizontal"
              iconSize={20}
              color={colors.textSecondary}
              label={removalLabel}
              onPress={confirmRemoval}
            />
          )
        }
      />
    </Card>
  );
}

export function SavedAccountList() {
  const { accounts, activeUserId } = useSavedAccountsStore();
  const { pendingUserId, selectAccount } = useAccountSwitch();
  return accounts.map((account) =>
    account.user_id === activeUserId ? (
      <ActiveAccountRow key={account.user_id} account={account} />
    ) : (
      <InactiveAccountRow
        key={account.user_id}
        account={account}
        isPending={account.user_id === pendingUserId}
        disabled={pendingUserId !== null}
        onSelect={selectAccount}
      />
    ),
  );
}

const styles = StyleSheet.create({
  active: { borderWidth: 1, borderColor: colors.accent },
  spinner: { width: sizes.touchTarget },
});
