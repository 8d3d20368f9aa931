import { EmptyState } from "@core/components/ui/EmptyState";
import { buildPagedQuery } from "@core/lib/queryClient";
import { useSession } from "@core/lib/session";
import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { GatheringRow } from "./components/GatheringRow";
import { fetchOrganisedGatherings } from "./service";

/** Returns the QueryList props of the gatherings that `userId` organises, for their profile. */
export function useGatheringSection(userId, isEnabled) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const query = useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["gatherings", "organised", userId],
      fetchPage: (cursor) => fetchOrganisedGatherings(session, { organiserId: userId, cursor }),
      enabled: isEnabled,
    }),
  );
  const isOwn = userId === session.userId;
  const createAction = {
    label: t("profiles.gatherings.create"),
    icon: "add",
    onPress: () => navigation.navigate("CreateGathering"),
  };

  return {
    query,
    renderItem: ({ item }) => <GatheringRow gathering={item} />,
    empty: (
      <EmptyState
        isCompact
        icon="mdi:flag-checkered"
        title={t("profiles.gatherings.emptyTitle")}
        message={t(isOwn ? "profiles.gatherings.ownEmptyMessage" : "profiles.gatherings.emptyMessage")}
        action={isOwn ? createAction : undefined}
      />
    ),
  };
}
