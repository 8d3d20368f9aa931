import { EmptyState } from "@core/components/ui/EmptyState";
import { useTranslation } from "react-i18next";
import { useUserSearch } from "../hooks";
import { UserList } from "./UserList";

export function UserSearchResults({ handlePrefix }) {
  const { t } = useTranslation();
  const { query, items } = useUserSearch(handlePrefix);
  return (
    <UserList
      query={query}
      items={items}
      // The keyboard covers the centre of the screen.
      isFallbackCentered={false}
      empty={
        <EmptyState isCompact icon="search" title={t("common.noResult")} message={t("friends.search.emptyMessage")} />
      }
    />
  );
}
