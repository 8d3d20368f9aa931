import { BackButton } from "@core/components/layout/BackButton";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useBlockAction } from "@core/friends/useBlock";
import { useReportAction } from "@core/moderation/useReportAction";
import { useNavigation } from "@react-navigation/native";
import { colors, sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ParticipantRow } from "./ParticipantRow";

function ChatMenuButton({ participant, onOpenProfile }) {
  const { t } = useTranslation();
  const { showMenu } = useActionMenu();
  const reportAction = useReportAction({ targetType: "user", targetId: participant.id, ownerId: participant.id });
  const blockAction = useBlockAction(participant);
  const actions = [
    { label: t("messages.viewProfile"), icon: "person-outline", onPress: onOpenProfile },
    reportAction,
    blockAction,
  ];
  return <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={() => showMenu({ actions })} />;
}

export function ChatHeader({ participant, isBlocked }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isReachable = Boolean(participant) && !participant.deleted_at && !isBlocked;

  function openProfile() {
    navigation.push("Profile", { userId: participant.id });
  }

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap={0} style={styles.row}>
        <BackButton />
        <ParticipantRow
          participant={participant}
          avatarSize={40}
          onPress={isReachable ? openProfile : undefined}
          trailing={isReachable && <ChatMenuButton participant={participant} onOpenProfile={openProfile} />}
          style={styles.participant}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  row: { minHeight: sizes.header, paddingHorizontal: spacing.xs + 2 },
  participant: { flex: 1 },
});
