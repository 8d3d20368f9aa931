import { CountBadge } from "@core/components/ui/CountBadge";
import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { formatElapsedTime } from "@core/i18n/format";
import { useSession } from "@core/lib/session";
import { CertifiedBadge } from "@core/profiles/components/CertifiedBadge";
import { useListedProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ParticipantRow } from "./ParticipantRow";

const ICONS_BY_KIND = { photo: "image-outline", voice: "mic-outline", hidden: "eye-off-outline" };

export function ConversationRow({ conversation, unreadCount = 0, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const participant = useListedProfile(conversation.other_user_id);
  const { kind, text, sender_id: senderId } = conversation.last_message;
  const summary = text || t(`messages.kinds.${kind}`);
  const preview = senderId === userId ? t("messages.ownPreview", { summary }) : summary;
  const isUnread = unreadCount > 0;
  const previewColor = isUnread ? colors.textPrimary : colors.textSecondary;

  return (
    <Touchable onPress={() => navigation.push("Chat", { userId: conversation.other_user_id })} style={styles.card}>
      <ParticipantRow
        participant={participant}
        avatarSize={52}
        subtitle={null}
        titleAccessory={
          <>
            {participant?.certified && <CertifiedBadge />}
            <Text variant="caption" color={isUnread ? colors.accent : colors.textSecondary} style={styles.time}>
              {formatElapsedTime(conversation.updated_at, now)}
            </Text>
          </>
        }
      >
        <Row gap={6}>
          {kind !== "text" && <Icon name={ICONS_BY_KIND[kind]} size={16} color={previewColor} />}
          <Text color={previewColor} numberOfLines={1} style={styles.preview}>
            {preview}
          </Text>
          {conversation.listing_id && <Icon name="pricetag-outline" size={15} color={colors.textSecondary} />}
          {isUnread && (
            <View role="img" aria-label={t("messages.unread", { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Row>
      </ParticipantRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.surface },
  time: { flexShrink: 0, marginLeft: "auto" },
  preview: { flex: 1 },
});
