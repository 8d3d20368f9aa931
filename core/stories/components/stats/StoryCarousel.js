import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { colors, radius } from "@themes";
import { useEffect, useRef } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSignedStoryUrls } from "../../signedMedia";
import { StoryThumbnail } from "../StoryThumbnail";

const ITEM_WIDTH = 128;
const ITEM_HEIGHT = 210;

function CarouselItem({ isSelected, ...thumbnailProps }) {
  const selectionStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0.6),
    transform: [{ scale: withTiming(isSelected ? 1 : 0.8) }],
  }));
  return (
    <Animated.View style={[styles.item, isSelected && styles.selectedItem, selectionStyle]}>
      <StoryThumbnail role="tab" aria-selected={isSelected} style={styles.thumbnail} {...thumbnailProps} />
    </Animated.View>
  );
}

/** Keeps the story at `selectedIndex` in the middle. A tap or a scroll selects another one. */
export function StoryCarousel({ stories, selectedIndex, onSelect }) {
  const listRef = useRef(null);
  const { data: signedUrlsById } = useSignedStoryUrls(stories);
  const sidePadding = (useWindowDimensions().width - ITEM_WIDTH) / 2;
  const offset = selectedIndex * ITEM_WIDTH;

  useEffect(() => listRef.current.scrollToOffset({ offset }), [offset]);

  function selectCentredStory({ nativeEvent }) {
    const story = stories[Math.round(nativeEvent.contentOffset.x / ITEM_WIDTH)];
    if (story) {
      onSelect(story.id);
    }
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="tablist"
      data={stories}
      showsHorizontalScrollIndicator={false}
      snapToInterval={ITEM_WIDTH}
      decelerationRate="fast"
      windowSize={3}
      contentContainerStyle={{ paddingHorizontal: sidePadding }}
      getItemLayout={(data, index) => ({ index, length: ITEM_WIDTH, offset: sidePadding + index * ITEM_WIDTH })}
      renderItem={({ item, index }) => (
        <CarouselItem
          story={item}
          signedUrls={signedUrlsById[item.id]}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(item.id)}
        />
      )}
      onContentSizeChange={() => listRef.current.scrollToOffset({ offset, animated: false })}
      onMomentumScrollEnd={selectCentredStory}
    />
  );
}

export function StoryCarouselSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={ITEM_WIDTH} height={ITEM_HEIGHT} borderRadius={radius.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  item: {
    width: ITEM_WIDTH,
    height: ITEM_HEIGHT,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.backgroundTransparent,
    borderRadius: radius.card + 4,
  },
  selectedItem: { borderColor: colors.accent },
  thumbnail: { flex: 1 },
  skeleton: { alignItems: "center" },
});
