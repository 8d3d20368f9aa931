import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { ListRow } from "@core/components/ui/ListRow";
import { Photo } from "@core/components/ui/Photo";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { formatElapsedTime } from "@core/i18n/format";
import { translateError } from "@core/lib/toast";
import { UserRow } from "@core/profiles/components/UserRow";
import { useProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { radius } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useProofUrl } from "../hooks";
import { useConfirmedDecision } from "../useConfirmedDecision";
import { useReasonedDecision } from "../useReasonedDecision";

function ProofRow({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: url, error, refetch } = useProofUrl(request);
  return (
    <ListRow
      leading={<Photo url={url} style={styles.proof} />}
      title={t("moderation.queue.openProof")}
      subtitle={error && translateError(error)}
      onPress={() => (url ? navigation.navigate("PhotoViewer", { urls: [url] }) : refetch())}
    />
  );
}

export function RequestCard({ request, now }) {
  const navigation = useNavigation();
  const { data: applicant } = useProfile(request.user_id);
  const command = { commandName: "decideCertification", applicantId: request.user_id };
  const refuseProps = useReasonedDecision("refuse_certification", { ...command, status: "refused" });
  const approveProps = useConfirmedDecision("approve_certification", { ...command, status: "approved" });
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
      {request.proof_url && <ProofRow request={request} />}
      <Row>
        <Button isCompact variant="secondary" style={styles.button} {...refuseProps} />
        <Button isCompact style={styles.button} {...approveProps} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  proof: { width: 72, height: 48, borderRadius: radius.field },
  button: { flex: 1 },
});
