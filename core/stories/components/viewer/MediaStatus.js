import { EmptyState } from "@core/components/ui/EmptyState";
import { useIsOnline } from "@core/lib/network";
import { translateError } from "@core/lib/toast";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

/** Covers media that is not playing with a spinner or, when it `hasFailed`, with the cause and a retry button. */
export function MediaStatus({ hasFailed, error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.layer, hasFailed ? styles.failed : styles.loading]}>
      {hasFailed ? (
        <View>
          <EmptyState
            isCompact
            icon={isOnline ? "warning-outline" : "cloud-offline-outline"}
            title={t(isOnline ? "states.loadFailed" : "errors.offline")}
            message={error ? translateError(error) : t("stories.viewer.mediaFailed")}
            action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
          />
        </View>
      ) : (
        <ActivityIndicator size="large" color={colors.textPrimary} aria-label={t("common.loading")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, justifyContent: "center" },
  failed: { backgroundColor: colors.background, pointerEvents: "box-none" },
  loading: { pointerEvents: "none" },
});
