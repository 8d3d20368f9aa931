import { EmptyState } from "@core/components/ui/EmptyState";
import { useTranslation } from "react-i18next";
import { useRelatedUsers } from "../hooks";
import { UserList } from "./UserList";

export function FriendList({ emptyAction }) {
  const { t } = useTranslation();
  const { query, items } = useRelatedUsers("friend_ids");
  return (
    <UserList
      query={query}
      items={items}
      empty={
        <EmptyState
          icon="people"
          title={t("friends.emptyTitle")}
          message={t("friends.emptyMessage")}
          action={emptyAction}
        />
      }
    />
  );
}
