import { useOwnProfile } from "@core/profiles/hooks";
import { SettingsRow } from "@core/settings/components/SettingsRow";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useIsModerator, useOwnRequest } from "../hooks";

function CertificationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPending = useOwnRequest().data?.status === "pending";
  return (
    <SettingsRow
      icon="mdi:check-decagram-outline"
      title={t(isPending ? "moderation.certification.title" : "moderation.certification.action")}
      subtitle={isPending && t("moderation.certification.pending.title")}
      onPress={() => navigation.navigate("Certification")}
    />
  );
}

/** The rows of the user's own profile that lead to certification and, for a moderator, to the queue. */
export function ModerationRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { certified: isCertified } = useOwnProfile();
  const isModerator = useIsModerator();
  return (
    <>
      {!isCertified && <CertificationRow />}
      {isModerator && (
        <SettingsRow
          icon="shield-checkmark-outline"
          title={t("moderation.queue.title")}
          onPress={() => navigation.navigate("ModerationQueue")}
        />
      )}
    </>
  );
}
