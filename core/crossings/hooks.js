import { useUnblockedItems } from "@core/friends/relations";
import { assertOnline } from "@core/lib/network";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { useAction, useWrite } from "@core/lib/useWrite";
import { useLocationRequest } from "@core/location/hooks";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { readExclusionZone, writeExclusionZone } from "./exclusionZone";
import { buildRows } from "./rows";
import {
  buildConsentsQuery,
  buildCrossingsQuery,
  buildGroupMembersQuery,
  CONSENTS_KEY,
  setCrossingsEnabled,
} from "./service";

const EXCLUSION_ZONE_KEY = ["exclusionZone"];

export function useCrossingsConsent() {
  const query = useQuery(buildConsentsQuery(useSession()));
  return { query, isEnabled: query.data?.crossings_enabled === true };
}

/** The action asks for the location permission, records the consent and calls `onEnabled`, or explains a denial. */
export function useEnableCrossings(onEnabled) {
  const { t } = useTranslation();
  const requestLocation = useLocationRequest(t("crossings.denied.message"));
  const setEnabled = useWrite(setCrossingsEnabled, [CONSENTS_KEY]);

  return useAction(async () => {
    assertOnline();
    if (await requestLocation()) {
      await setEnabled(true);
      onEnabled();
    }
  });
}

export function useDisableCrossings() {
  const setEnabled = useWrite(setCrossingsEnabled, [CONSENTS_KEY]);
  return useAction(() => setEnabled(false));
}

export function useExclusionZone() {
  const services = useServices();
  return useQuery({
    queryKey: EXCLUSION_ZONE_KEY,
    queryFn: () => readExclusionZone(services),
    networkMode: "always",
    meta: { isEphemeral: true },
  });
}

/** Returns the function that stores a zone, or removes it when given null. */
export function useSaveExclusionZone() {
  const services = useServices();
  return useWrite((session, zone) => writeExclusionZone(services, zone), [EXCLUSION_ZONE_KEY]);
}

/** Returns the paged `query` and the `rows` of the tab. `toggleGroup(row)` expands one group at a time. */
export function useCrossingRows() {
  const session = useSession();
  const now = useNow();
  // Each ping invalidates these queries; out of view, they wait for the tab to be opened again.
  const subscribed = useIsFocused();
  const [expandedGroup, setExpandedGroup] = useState(null);
  const query = useInfiniteQuery({ ...buildCrossingsQuery(session), subscribed });
  const membersQuery = useInfiniteQuery({ ...buildGroupMembersQuery(session, expandedGroup), subscribed });
  const items = useUnblockedItems(query.data, "user_id");
  const members = useUnblockedItems(membersQuery.data, "user_id");
  const hasMoreMembers = membersQuery.data === undefined || membersQuery.hasNextPage;

  return {
    query,
    membersQuery,
    rows: buildRows(items, { now, expandedGroup, members, hasMoreMembers }),
    toggleGroup: ({ isExpanded, crossed_at, commune }) => setExpandedGroup(isExpanded ? null : { crossed_at, commune }),
  };
}
