import { Badge } from "@core/components/ui/Badge";
import { Button } from "@core/components/ui/Button";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { useRelations } from "@core/friends/relations";
import { formatCount } from "@core/i18n/format";
import { useSession } from "@core/lib/session";
import { ReactionButton } from "@core/reactions/components/ReactionButton";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AUDIENCE_ICONS } from "../../appearance";
import { CanvasBottomBar } from "../CanvasBars";
import { StoryLink } from "../StoryLink";
import { ReplyField } from "./ReplyField";
import { SoundButton } from "./SoundButton";

// The author gets the stats, a friend the reply field, and anyone else the way to the profile.
function MainAction({ story, onReplyingChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const isFriend = useRelations().friend_ids.includes(story.author_id);
  if (isFriend) {
    return <ReplyField authorId={story.author_id} onFocusChange={onReplyingChange} />;
  }
  const statsAction = {
    icon: "eye-outline",
    label: t("stories.viewer.viewCount", { count: story.view_count, value: formatCount(story.view_count) }),
    onPress: () => navigation.push("StoryStats", { storyId: story.id }),
  };
  const profileAction = {
    icon: "person-circle-outline",
    label: t("stories.viewer.openProfile"),
    onPress: () => navigation.push("Profile", { userId: story.author_id }),
  };
  return (
    <Button variant="secondary" style={styles.button} {...(story.author_id === userId ? statsAction : profileAction)} />
  );
}

export function ViewerFooter({ story, onReplyingChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useSession().userId === story.author_id;
  const { linked_gathering_id: gatheringId, linked_vehicle_id: vehicleId } = story;

  function openLink() {
    if (gatheringId) {
      navigation.push("GatheringDetail", { gatheringId });
    } else {
      navigation.push("VehicleDetail", { vehicleId });
    }
  }

  return (
    <CanvasBottomBar>
      {story.audience === "friends" && (
        <Badge label={t("stories.friendsOnly")} icon={AUDIENCE_ICONS.friends} color={colors.success} />
      )}
      <StoryLink gatheringId={gatheringId} vehicleId={vehicleId} onPress={openLink} />
      {story.caption !== "" && <Text>{story.caption}</Text>}
      <Row>
        <MainAction story={story} onReplyingChange={onReplyingChange} />
        {story.media_type === "video" && <SoundButton />}
        <View style={!isOwn && styles.like}>
          <ReactionButton type="story_like" target={story} hasCount={isOwn} />
        </View>
      </Row>
    </CanvasBottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: sizes.field, borderRadius: radius.full },
  like: { marginLeft: spacing.xs, transform: [{ scale: 1.3 }] },
});
