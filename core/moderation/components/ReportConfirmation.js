import { FormScreen } from "@core/components/form/FormScreen";
import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { EmptyState } from "@core/components/ui/EmptyState";
import { Text } from "@core/components/ui/Text";
import { useChangeRelation } from "@core/friends/hooks";
import { useRelations } from "@core/friends/relations";
import { useAction } from "@core/lib/useWrite";
import { UserRow } from "@core/profiles/components/UserRow";
import { useProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";

function BlockOffer({ user }) {
  const { t } = useTranslation();
  const isBlocked = useRelations().blocked_user_ids.includes(user.id);
  const { runAction: changeRelation, isPending } = useAction(useChangeRelation(user.id));
  return (
    <Card>
      <UserRow user={user} />
      <Text color={colors.textSecondary} aria-live="polite">
        {t(isBlocked ? "moderation.report.blocked" : "moderation.report.blockOffer")}
      </Text>
      {!isBlocked && (
        <Button
          variant="secondary"
          icon="ban-outline"
          label={t("friends.block.action", { handle: user.handle })}
          isLoading={isPending}
          onPress={() => changeRelation("blockUser")}
        />
      )}
    </Card>
  );
}

export function ReportConfirmation({ ownerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: owner } = useProfile(ownerId);
  return (
    <FormScreen isModal submitLabel={t("moderation.report.finish")} onSubmit={() => navigation.goBack()}>
      <EmptyState
        icon="shield-checkmark-outline"
        title={t("moderation.report.sent")}
        message={t("moderation.report.sentHint")}
      />
      {owner && <BlockOffer user={owner} />}
    </FormScreen>
  );
}
