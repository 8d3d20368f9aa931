import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { Button } from "@core/components/ui/Button";
import { EmptyState } from "@core/components/ui/EmptyState";
import { UserList } from "@core/friends/components/UserList";
import { useRelatedUsers } from "@core/friends/hooks";
import { useUnblockButton } from "@core/friends/useBlock";
import { useTranslation } from "react-i18next";

function UnblockButton({ user }) {
  const buttonProps = useUnblockButton(user);
  return <Button isCompact {...buttonProps} />;
}

export default function BlockedAccountsScreen() {
  const { t } = useTranslation();
  const { query, items } = useRelatedUsers("blocked_user_ids");
  return (
    <Screen>
      <ScreenHeader title={t("friends.blocked.title")} />
      <UserList
        query={query}
        items={items}
        RowActions={UnblockButton}
        empty={
          <EmptyState
            icon="shield-checkmark"
            title={t("friends.blocked.emptyTitle")}
            message={t("friends.blocked.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
