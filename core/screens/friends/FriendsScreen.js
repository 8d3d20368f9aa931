import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { SearchInput } from "@core/components/ui/SearchInput";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { FriendList } from "@core/friends/components/FriendList";
import { FriendRequestList } from "@core/friends/components/FriendRequestList";
import { FriendSuggestions } from "@core/friends/components/FriendSuggestions";
import { UserSearchResults } from "@core/friends/components/UserSearchResults";
import { useIncomingRequestCount } from "@core/friends/hooks";
import { MAX_HANDLE_LENGTH, normalizeHandle } from "@pleins-phares/functions/domain/profiles";
import { spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const MAX_SEARCH_LENGTH = "@".length + MAX_HANDLE_LENGTH;

export default function FriendsScreen({ route }) {
  const { t } = useTranslation();
  const requestCount = useIncomingRequestCount();
  const [tab, setTab] = useState(route.params?.tab ?? "friends");
  const [searchText, setSearchText] = useState("");
  const handlePrefix = normalizeHandle(searchText);
  const emptyAction = { label: t("friends.find"), onPress: () => setTab("suggestions") };
  const tabOptions = [
    { value: "friends", label: t("friends.title") },
    { value: "requests", label: t("friends.requests"), badgeCount: requestCount },
    { value: "suggestions", label: t("friends.suggestions.tab") },
  ];

  return (
    <Screen>
      <ScreenHeader title={t("friends.title")} />
      <SearchInput
        label={t("friends.search.label")}
        value={searchText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setSearchText}
        style={styles.control}
      />
      {handlePrefix ? (
        <UserSearchResults handlePrefix={handlePrefix} />
      ) : (
        <>
          <SegmentedControl options={tabOptions} value={tab} onChange={setTab} style={styles.control} />
          {tab === "friends" && <FriendList emptyAction={emptyAction} />}
          {tab === "requests" && <FriendRequestList emptyAction={emptyAction} />}
          {tab === "suggestions" && <FriendSuggestions />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.lg, marginBottom: 10 },
});
