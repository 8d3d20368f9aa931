import { Badge } from "@core/components/ui/Badge";
import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { UserRow } from "@core/profiles/components/UserRow";
import { useProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { buildSuspension } from "../decisions";
import { useReasonedDecision } from "../useReasonedDecision";

export function AuthorCard({ userId, hasSuspendButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: author } = useProfile(userId);
  const suspendProps = useReasonedDecision(buildSuspension(userId));
  if (!author) {
    return null;
  }
  const badge = <Badge label={t("moderation.case.suspended")} color={colors.danger} style={styles.badge} />;
  return (
    <Card>
      <UserRow
        user={author}
        trailing={author.is_suspended ? badge : undefined}
        onPress={() => navigation.push("Profile", { userId })}
      />
      {hasSuspendButton && !author.is_suspended && <Button isCompact variant="secondary" {...suspendProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "center" },
});
