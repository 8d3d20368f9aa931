import { BackButton } from "@core/components/layout/BackButton";
import { Avatar } from "@core/components/ui/Avatar";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { useNow } from "@core/lib/useNow";
import { CertifiedBadge } from "@core/profiles/components/CertifiedBadge";
import { useProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { roundDuration } from "../../format";

export function ViewerHeader({ story, isPaused, onPausedChange, onMenuPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: author } = useProfile(story.author_id);
  const age = roundDuration(useNow() - story.created_at);
  return (
    <Row gap={0} style={styles.header}>
      <Touchable onPress={() => navigation.push("Profile", { userId: story.author_id })} style={styles.author}>
        <Avatar user={author} size={36} />
        <Text variant="strong" numberOfLines={1} style={styles.handle}>
          {author?.handle}
        </Text>
        {author?.certified && <CertifiedBadge />}
        <Text>{`${age.value}\u00a0${age.unit}`}</Text>
      </Touchable>
      <IconButton
        icon={isPaused ? "play" : "pause"}
        iconSize={20}
        label={t(isPaused ? "stories.viewer.resume" : "stories.viewer.pause")}
        onPress={() => onPausedChange(!isPaused)}
      />
      <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={onMenuPress} />
      <BackButton isModal />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -spacing.sm },
  author: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.touchTarget },
  handle: { flexShrink: 1 },
});
