import { Button } from "@core/components/ui/Button";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { useNavigation } from "@react-navigation/native";
import { colors, sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useFriendship } from "../useFriendship";

function SecondaryAction(props) {
  return <IconButton iconSize={20} color={colors.textSecondary} style={styles.secondary} {...props} />;
}

/** The buttons at the end of `user`'s row, for the current status of the friendship. */
export function FriendRowActions({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const friendship = useFriendship(user);
  const name = user.display_name;

  if (friendship.isPending) {
    return <ActivityIndicator color={colors.accent} aria-label={t("common.loading")} style={styles.spinner} />;
  }
  switch (friendship.status) {
    case "accepted":
      return (
        <Row gap={0}>
          <IconButton
            isFilled
            icon="chatbubble-outline"
            iconSize={20}
            label={t("friends.row.messageLabel", { name })}
            onPress={() => navigation.push("Chat", { userId: user.id })}
          />
          <SecondaryAction
            icon="ellipsis-horizontal"
            label={t("friends.row.removeLabel", { name })}
            onPress={friendship.confirmRemoval}
          />
        </Row>
      );
    case "incoming":
      return (
        <Row gap={0}>
          <Button
            isCompact
            label={t("friends.accept")}
            aria-label={t("friends.row.acceptLabel", { name })}
            onPress={friendship.acceptRequest}
          />
          <SecondaryAction
            icon="close"
            label={t("friends.row.declineLabel", { name })}
            onPress={friendship.declineRequest}
          />
        </Row>
      );
    case "outgoing":
      return (
        <Button
          isCompact
          variant="quiet"
          icon="checkmark"
          label={t("friends.row.sent")}
          aria-label={t("friends.cancel.title", { name })}
          onPress={friendship.confirmCancellation}
        />
      );
    default:
      return (
        <Button
          isCompact
          variant="tonal"
          icon="person-add"
          label={t("friends.row.add")}
          aria-label={t("friends.row.addLabel", { name })}
          onPress={friendship.sendRequest}
        />
      );
  }
}

const styles = StyleSheet.create({
  secondary: { marginRight: -spacing.sm },
  spinner: { width: sizes.touchTarget },
});
