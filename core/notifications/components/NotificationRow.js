import { Avatar } from "@core/components/ui/Avatar";
import { Icon } from "@core/components/ui/Icon";
import { IconTile } from "@core/components/ui/IconTile";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { formatElapsedTime } from "@core/i18n/format";
import { openLinkPath } from "@core/lib/links";
import { useListedProfile } from "@core/profiles/hooks";
import { buildNotificationText } from "@pleins-phares/functions/domain/notificationText";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { APPEARANCES_BY_TYPE } from "../appearance";

function NotificationPicture({ type, actor }) {
  const { icon, color } = APPEARANCES_BY_TYPE[type];
  if (!actor) {
    return <IconTile icon={icon} color={color} />;
  }
  return (
    <View>
      <Avatar user={actor} />
      <View style={[styles.typeBadge, { backgroundColor: color }]}>
        <Icon name={icon} size={12} color={colors.textOnAccent} />
      </View>
    </View>
  );
}

/** `notification` is an item of useInbox. */
export function NotificationRow({ notification, now }) {
  const { t, i18n } = useTranslation();
  const { type, path, isNew } = notification;
  const actor = useListedProfile(notification.actor_ids.at(-1));
  const params = { ...notification.params, actor_name: actor?.display_name ?? t("notifications.removedActor") };
  const { title, body } = buildNotificationText({ ...notification, params }, i18n.language);
  const elapsedTime = formatElapsedTime(notification.created_at, now);
  const label = [isNew && t("notifications.new"), title, body, elapsedTime].filter(Boolean).join(", ");
  const Container = path ? Touchable : View;

  return (
    <Container accessible aria-label={label} style={styles.row} {...(path && { onPress: () => openLinkPath(path) })}>
      <NotificationPicture type={type} actor={actor} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(body) && (
          <Text color={colors.textSecondary} style={styles.body}>
            {body}
          </Text>
        )}
        <Row gap={6}>
          {isNew && <View style={styles.newIndicator} />}
          <Text variant="caption" color={isNew ? colors.accent : colors.textSecondary}>
            {elapsedTime}
          </Text>
        </Row>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
  body: { fontSize: 14, lineHeight: 19 },
  typeBadge: {
    position: "absolute",
    right: -5,
    bottom: -5,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.full,
  },
  newIndicator: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.accent },
});
