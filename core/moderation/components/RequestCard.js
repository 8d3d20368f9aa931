import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { formatElapsedTime } from "@core/i18n/format";
import { useAction } from "@core/lib/useWrite";
import { UserRow } from "@core/profiles/components/UserRow";
import { useListedProfile } from "@core/profiles/hooks";
import { SettingsRow } from "@core/settings/components/SettingsRow";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { buildCertificationDecision } from "../decisions";
import { useSignProof } from "../hooks";
import { useConfirmedDecision } from "../useConfirmedDecision";
import { useReasonedDecision } from "../useReasonedDecision";

// The proof is signed on request, so that the list sends no command per row.
function ProofRow({ applicantId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signProof = useSignProof();
  const { runAction: openProof, isPending } = useAction(async () =>
    navigation.navigate("PhotoViewer", { urls: [await signProof(applicantId)] }),
  );
  return (
    <SettingsRow
      icon="document-attach-outline"
      title={t("moderation.queue.openProof")}
      isLoading={isPending}
      onPress={openProof}
    />
  );
}

export function RequestCard({ request, now }) {
  const navigation = useNavigation();
  const applicant = useListedProfile(request.user_id);
  const refuseProps = useReasonedDecision(buildCertificationDecision(request.user_id, "refused"));
  const approveProps = useConfirmedDecision(buildCertificationDecision(request.user_id, "approved"));
  return (
    <Card>
      {applicant && (
        <UserRow
          user={applicant}
          subtitle={`@${applicant.handle} · ${formatElapsedTime(request.created_at, now)}`}
          onPress={() => navigation.push("Profile", { userId: applicant.id })}
        />
      )}
      <Text selectable>{request.reason}</Text>
      {request.proof_url && <ProofRow applicantId={request.user_id} />}
      <Row>
        <Button isCompact variant="secondary" style={styles.button} {...refuseProps} />
        <Button isCompact style={styles.button} {...approveProps} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
