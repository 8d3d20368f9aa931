import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { useRelations } from "@core/friends/relations";
import { BlockedProfile } from "@core/profiles/components/BlockedProfile";
import { ProfileDetail } from "@core/profiles/components/ProfileDetail";
import { ProfileSkeleton } from "@core/profiles/components/ProfileSkeleton";
import { useProfile } from "@core/profiles/hooks";
import { useTranslation } from "react-i18next";

export default function ProfileScreen({ route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useProfile(userId, { refetchOnMount: "always" });
  const relations = useRelations();

  if (query.data && relations.blocked_user_ids.includes(userId)) {
    return <BlockedProfile user={query.data} />;
  }
  // A moderator can read the blank profile of an account that is being deleted.
  if (!query.data || query.data.deleted_at || relations.excluded_user_ids.includes(userId)) {
    return (
      <DocumentFallback
        query={query}
        skeleton={<ProfileSkeleton />}
        removedTitle={t("profiles.removed")}
        removedMessage={t("profiles.removedHint")}
      />
    );
  }
  return <ProfileDetail query={query} />;
}
