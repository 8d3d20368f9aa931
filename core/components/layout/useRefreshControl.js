import { sendRequest } from "@core/lib/network";
import { useAction } from "@core/lib/useWrite";
import { colors } from "@themes";
import { RefreshControl } from "react-native";

/** Returns the pull-to-refresh control that refetches `query`, and calls `onRefresh` alongside. */
export function useRefreshControl(query, onRefresh) {
  const { runAction: refreshQuery, isPending } = useAction(() =>
    sendRequest(() => Promise.all([query.refetch({ throwOnError: true }), onRefresh?.()])),
  );
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={refreshQuery}
      tintColor={colors.accent}
      colors={[colors.textOnAccent]}
      progressBackgroundColor={colors.accent}
    />
  );
}
