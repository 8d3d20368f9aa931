import { getAreaName } from "@core/areas/area";
import { DepartmentBadge } from "@core/areas/components/DepartmentBadge";
import { EmptyState } from "@core/components/ui/EmptyState";
import { FilterChips } from "@core/components/ui/FilterChips";
import { useOwnProfile, useShareProfile } from "@core/profiles/hooks";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFriendSuggestions } from "../hooks";
import { UserList } from "./UserList";

/** The list of people to add, from the home département or from all of France. It fills its parent. */
export function FriendSuggestions() {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const homeDept = profile.home_dept;
  const shareProfile = useShareProfile(profile);
  const [dept, setDept] = useState(homeDept);
  const { query, items } = useFriendSuggestions(dept);

  return (
    <>
      {homeDept && (
        <FilterChips
          options={[
            { value: homeDept, label: getAreaName({ dept: homeDept }), leading: <DepartmentBadge dept={homeDept} /> },
            { value: null, label: t("areas.allFrance") },
          ]}
          value={dept}
          onChange={setDept}
        />
      )}
      <UserList
        key={dept}
        query={query}
        items={items}
        empty={
          <EmptyState
            icon="sparkles"
            title={t("friends.suggestions.emptyTitle")}
            message={t("friends.suggestions.emptyMessage")}
            action={{ label: t("profiles.shareOwn"), icon: "share-outline", onPress: shareProfile }}
          />
        }
      />
    </>
  );
}
