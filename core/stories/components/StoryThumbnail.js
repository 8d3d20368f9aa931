import { Icon } from "@core/components/ui/Icon";
import { Photo } from "@core/components/ui/Photo";
import { Row } from "@core/components/ui/Row";
import { Touchable } from "@core/components/ui/Touchable";
import { formatDateTime } from "@core/i18n/format";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AUDIENCE_ICONS } from "../appearance";
import { getStoryUrls } from "../signedMedia";

function IconBadge({ icon }) {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={14} />
    </View>
  );
}

/** The pressable picture of a story, marked when it is a video or for friends only. `children` go over it. */
export function StoryThumbnail({ story, signedUrls, style, children, ...pressProps }) {
  const { t } = useTranslation();
  return (
    <Touchable style={[styles.thumbnail, style]} {...pressProps}>
      <View
        role="img"
        aria-label={t("stories.byDate", { date: formatDateTime(story.created_at) })}
        style={StyleSheet.absoluteFill}
      >
        <Photo url={getStoryUrls(story, signedUrls).thumbnailUrl} style={StyleSheet.absoluteFill} />
      </View>
      <Row gap={spacing.xs} style={styles.badges}>
        {story.media_type === "video" && <IconBadge icon="videocam" />}
        {story.audience === "friends" && <IconBadge icon={AUDIENCE_ICONS.friends} />}
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { justifyContent: "flex-end", borderRadius: radius.card, overflow: "hidden" },
  badges: { position: "absolute", top: spacing.sm, right: spacing.sm },
  badge: { padding: 5, borderRadius: radius.full, backgroundColor: colors.backdrop },
});
