import { Card } from "@core/components/ui/Card";
import { EmptyState } from "@core/components/ui/EmptyState";
import { Notice } from "@core/components/ui/Notice";
import { formatDate, formatTime } from "@core/i18n/format";
import { UserRow } from "@core/profiles/components/UserRow";
import { useOwnProfile } from "@core/profiles/hooks";
import { getCooldownEnd } from "@pleins-phares/functions/domain/moderation";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";

function CertifiedStatus() {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  return (
    <>
      <EmptyState
        icon="mdi:check-decagram"
        title={t("moderation.certification.certified.title")}
        message={t("moderation.certification.certified.message")}
      />
      <Card>
        <UserRow user={profile} />
      </Card>
    </>
  );
}

function PendingStatus({ request }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="hourglass-outline"
        title={t("moderation.certification.pending.title")}
        message={t("moderation.certification.pending.message")}
      />
      <Notice
        icon={request.proof_url ? "document-attach-outline" : "document-text-outline"}
        title={t("moderation.certification.pending.sentOn", {
          date: formatDate(request.created_at, { style: "withYear" }),
        })}
        message={request.reason}
      />
    </>
  );
}

function CooldownStatus({ request }) {
  const { t } = useTranslation();
  const cooldownEnd = getCooldownEnd(request);
  return (
    <>
      <EmptyState
        icon="mdi:alert-decagram-outline"
        title={t("moderation.certification.cooldown.title")}
        message={t("moderation.certification.cooldown.message", {
          date: formatDate(cooldownEnd, { style: "withYear" }),
          time: formatTime(cooldownEnd),
        })}
      />
      <Notice
        icon="chatbox-ellipses-outline"
        color={colors.danger}
        title={t("moderation.reason")}
        message={request.moderator_note}
      />
    </>
  );
}

const COMPONENTS_BY_STATE = { certified: CertifiedStatus, pending: PendingStatus, cooldown: CooldownStatus };

export function CertificationStatus({ state, request }) {
  const Status = COMPONENTS_BY_STATE[state];
  return <Status request={request} />;
}
