import { countCalendarDays, formatDateTime, formatTime } from "@core/i18n/format";
import { useIsOnline } from "@core/lib/network";
import { useNow } from "@core/lib/useNow";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Notice } from "../ui/Notice";
import { useBottomInset } from "./useBottomInset";

export const OFFLINE_BANNER_HEIGHT = 72;

/** Floats at the bottom of its parent while offline. `updatedAt` is when the content under it was fetched. */
export function OfflineBanner({ updatedAt, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const bottom = useBottomInset();
  const now = useNow();
  if (isOnline || !updatedAt) {
    return null;
  }
  const message =
    countCalendarDays(updatedAt, now) === 0
      ? t("states.updatedAtTime", { time: formatTime(updatedAt) })
      : t("states.updatedOnDate", { date: formatDateTime(updatedAt) });
  return (
    <Notice
      isFloating
      icon="cloud-offline-outline"
      color={colors.danger}
      title={t("errors.offline")}
      message={message}
      style={[styles.banner, { bottom }, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { position: "absolute", left: spacing.lg, right: spacing.lg, pointerEvents: "none" },
});
