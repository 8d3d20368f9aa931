import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { formatCount, formatElapsedTime } from "@core/i18n/format";
import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { isStoryActive } from "@pleins-phares/functions/domain/stories";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StoryThumbnail } from "./StoryThumbnail";

export const GRID_COLUMN_COUNT = 3;
const GRID_GAP = 9;
const TILE_HEIGHT = 184;

// The list's cells have equal widths, so each takes its share of the gaps from the sides that face a neighbour.
function getCellPadding(columnIndex) {
  const step = GRID_GAP / GRID_COLUMN_COUNT;
  return { paddingLeft: step * columnIndex, paddingRight: step * (GRID_COLUMN_COUNT - 1 - columnIndex) };
}

/** A story in the grid of a profile. It opens the viewer or, once expired, its author's stats. */
export function StoryTile({ story, signedUrls, columnIndex }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const now = useNow();
  const isActive = isStoryActive(story, now);

  function openStory() {
    if (isActive) {
      navigation.push("StoryViewer", { authorId: story.author_id, storyId: story.id });
    } else {
      navigation.push("StoryStats", { storyId: story.id });
    }
  }

  return (
    <View style={getCellPadding(columnIndex)}>
      <StoryThumbnail story={story} signedUrls={signedUrls} onPress={openStory} style={styles.tile}>
        <LinearGradient colors={[colors.backgroundTransparent, colors.backdrop, colors.backdrop]} style={styles.footer}>
          {story.author_id === userId && (
            <Row gap={spacing.xs}>
              <Icon name="eye" size={15} />
              <Text variant="label">{formatCount(story.view_count)}</Text>
            </Row>
          )}
          <Text variant="caption" color={isActive ? colors.accent : colors.textPrimary} numberOfLines={1}>
            {isActive ? formatElapsedTime(story.created_at, now) : t("stories.expired")}
          </Text>
        </LinearGradient>
      </StoryThumbnail>
    </View>
  );
}

export function StoryGridSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: GRID_COLUMN_COUNT }, (value, index) => (
        <SkeletonBlock key={index} height={TILE_HEIGHT} borderRadius={radius.card} style={styles.skeletonTile} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  tile: { height: TILE_HEIGHT },
  footer: { padding: spacing.sm, paddingTop: spacing.xxl },
  skeleton: { flexDirection: "row", gap: GRID_GAP },
  skeletonTile: { flex: 1 },
});
