import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { Notice } from "@core/components/ui/Notice";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { FriendButton } from "@core/friends/components/FriendButton";
import { useFriendship } from "@core/friends/useFriendship";
import { DECISION_APPEARANCES } from "@core/moderation/appearance";
import { useNavigation } from "@react-navigation/native";
import { sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export function OtherProfileActions({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isPending, declineRequest } = useFriendship(user);

  // Only a moderator can read a suspended profile.
  if (user.is_suspended) {
    return (
      <Notice
        title={t("moderation.decisions.suspend.done")}
        message={t("moderation.suspended.moderatorHint")}
        {...DECISION_APPEARANCES.suspend}
      />
    );
  }
  if (status === "incoming") {
    return (
      <Card>
        <Text variant="strong">{t("friends.incoming.prompt", { name: user.display_name })}</Text>
        <Row>
          <FriendButton user={user} style={styles.button} />
          <Button
            variant="secondary"
            label={t("friends.decline")}
            isLoading={isPending}
            onPress={declineRequest}
            style={styles.button}
          />
        </Row>
      </Card>
    );
  }
  return (
    <Row>
      <FriendButton user={user} style={styles.button} />
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label={t("profiles.message")}
        onPress={() => navigation.push("Chat", { userId: user.id })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, minHeight: sizes.field, paddingHorizontal: spacing.md },
});
