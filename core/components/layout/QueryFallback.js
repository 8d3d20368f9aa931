import { translateError } from "@core/lib/toast";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui/EmptyState";

/** What a `query` with nothing to show displays: `skeleton`, the offline or error state, or `empty` once it has loaded. */
export function QueryFallback({ query, skeleton, empty, isCompact }) {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return empty;
  }
  if (query.isPaused) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="cloud-offline-outline"
        title={t("errors.offline")}
        message={t("states.offlineHint")}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="warning-outline"
        title={t("states.loadFailed")}
        message={translateError(query.error)}
        action={{ label: t("common.retry"), icon: "refresh", onPress: () => query.refetch() }}
      />
    );
  }
  return skeleton;
}
