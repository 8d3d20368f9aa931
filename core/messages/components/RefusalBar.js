import { BottomBar } from "@core/components/layout/BottomBar";
import { Text } from "@core/components/ui/Text";
import { FriendButton } from "@core/friends/components/FriendButton";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const REFUSALS_RESOLVED_BY_FRIENDSHIP = ["friendship_required", "conversation_closed"];

/** Replaces the composer, and explains the `refusal` of findMessagingRefusal. */
export function RefusalBar({ refusal, participant }) {
  const { t } = useTranslation();
  return (
    <BottomBar>
      <View style={styles.content}>
        <Text role="alert" color={colors.textSecondary} align="center">
          {t(`messages.refusals.${refusal}`)}
        </Text>
        {REFUSALS_RESOLVED_BY_FRIENDSHIP.includes(refusal) && <FriendButton user={participant} />}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
});
