import { useOwnProfile } from "@core/profiles/hooks";
import { RouteRow } from "@core/settings/components/SettingsRow";
import { useTranslation } from "react-i18next";
import { useIsModerator, useOwnRequest } from "../hooks";

function CertificationRow() {
  const { t } = useTranslation();
  const isPending = useOwnRequest().data?.status === "pending";
  return (
    <RouteRow
      icon="mdi:check-decagram-outline"
      title={t(isPending ? "moderation.certification.title" : "moderation.certification.action")}
      subtitle={isPending && t("moderation.certification.pending.title")}
      routeName="Certification"
    />
  );
}

/** The rows of the user's own profile that lead to certification and, for a moderator, to the queue. */
export function ModerationRows() {
  const { t } = useTranslation();
  const { certified: isCertified } = useOwnProfile();
  const isModerator = useIsModerator();
  return (
    <>
      {!isCertified && <CertificationRow />}
      {isModerator && (
        <RouteRow icon="shield-checkmark-outline" title={t("moderation.queue.title")} routeName="ModerationQueue" />
      )}
    </>
  );
}
