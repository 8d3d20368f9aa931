import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { EmptyState } from "@core/components/ui/EmptyState";
import { useUnblockButton } from "@core/friends/useBlock";
import { useReportAction } from "@core/moderation/useReportAction";
import { useTranslation } from "react-i18next";

/** Replaces the profile of a `user` whom the signed-in user blocked. */
export function BlockedProfile({ user }) {
  const { t } = useTranslation();
  const unblockButtonProps = useUnblockButton(user);
  const { label, onPress } = useReportAction({ targetType: "user", targetId: user.id, ownerId: user.id });
  return (
    <Screen>
      <ScreenHeader title={`@${user.handle}`} />
      <EmptyState
        icon="ban"
        title={t("profiles.blocked.title", { name: user.display_name })}
        message={t("profiles.blocked.message")}
        action={unblockButtonProps}
        secondaryAction={{ label, onPress }}
      />
    </Screen>
  );
}
