import { Avatar } from "@core/components/ui/Avatar";
import { Section } from "@core/components/ui/Section";
import { Text } from "@core/components/ui/Text";
import { useListedProfile } from "@core/profiles/hooks";
import { StoryThumbnail } from "@core/stories/components/StoryThumbnail";
import { useNavigation } from "@react-navigation/native";
import { colors, spacing } from "@themes";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useLinkedStories } from "../../hooks";

function LinkedStory({ story }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const author = useListedProfile(story.author_id);
  if (!author) {
    return null;
  }
  return (
    <StoryThumbnail
      story={story}
      label={t("gatherings.stories.byAuthor", { name: author.display_name })}
      onPress={() => navigation.push("StoryViewer", { authorId: story.author_id, storyId: story.id })}
      style={styles.tile}
    >
      <LinearGradient colors={[colors.backgroundTransparent, colors.backdrop, colors.backdrop]} style={styles.footer}>
        <Avatar user={author} size={24} />
        <Text variant="caption" numberOfLines={1} style={styles.name}>
          {author.display_name}
        </Text>
      </LinearGradient>
    </StoryThumbnail>
  );
}

export function LinkedStories({ gatheringId }) {
  const { t } = useTranslation();
  const stories = useLinkedStories(gatheringId);
  if (stories.length === 0) {
    return null;
  }
  return (
    <Section title={t("gatherings.stories.title")}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {stories.map((story) => (
          <LinkedStory key={story.id} story={story} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { width: 116, height: 184 },
  footer: { flexDirection: "row", alignItems: "center", gap: 6, padding: spacing.sm, paddingTop: spacing.xl },
  name: { flex: 1 },
});
