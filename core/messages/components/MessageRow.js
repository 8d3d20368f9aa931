import { Text } from "@core/components/ui/Text";
import { formatPastDay, formatTime } from "@core/i18n/format";
import { useNow } from "@core/lib/useNow";
import { colors, spacing } from "@themes";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMessageMenu } from "../useMessageMenu";
import { Bubble } from "./Bubble";
import { DeliveryStatus } from "./DeliveryStatus";
import { PhotoMessage } from "./PhotoMessage";
import { VoiceMessage } from "./VoiceMessage";

function TextMessage({ message, isOwn, onLongPress }) {
  const { t } = useTranslation();
  return (
    <Bubble
      isOwn={isOwn}
      aria-label={isOwn ? t("messages.ownPreview", { summary: message.text }) : message.text}
      onLongPress={onLongPress}
      style={styles.textBubble}
    >
      <Text color={isOwn ? colors.textOnAccent : colors.textPrimary} style={styles.text}>
        {message.text}
      </Text>
    </Bubble>
  );
}

function TimeSeparator({ instant }) {
  const now = useNow();
  return (
    <Text variant="caption" color={colors.textSecondary} align="center" style={styles.separator}>
      {`${formatPastDay(instant, now)}, ${formatTime(instant)}`}
    </Text>
  );
}

const COMPONENTS_BY_KIND = { text: TextMessage, photo: PhotoMessage, voice: VoiceMessage };

function MessageRowContent({ message, isOwn, hasSeparator, isFirstOfSender, deliveryStatus, ...mediaProps }) {
  const showMessageMenu = useMessageMenu(message);
  const Content = COMPONENTS_BY_KIND[message.kind];
  return (
    <View style={[styles.row, isFirstOfSender && styles.firstOfSender, isOwn && styles.own]}>
      {hasSeparator && <TimeSeparator instant={message.created_at} />}
      <Content message={message} isOwn={isOwn} onLongPress={showMessageMenu} {...mediaProps} />
      {deliveryStatus && <DeliveryStatus message={message} status={deliveryStatus} onShowMenu={showMessageMenu} />}
    </View>
  );
}

export const MessageRow = memo(MessageRowContent);

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingTop: spacing.xs },
  firstOfSender: { paddingTop: 10 },
  own: { alignItems: "flex-end" },
  separator: { alignSelf: "stretch", paddingTop: spacing.sm, paddingBottom: spacing.md },
  textBubble: { paddingHorizontal: 14, paddingVertical: 9 },
  text: { fontSize: 16 },
});
