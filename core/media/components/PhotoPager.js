import { Text } from "@core/components/ui/Text";
import { colors, radius, spacing } from "@themes";
import { FlatList, StyleSheet, View } from "react-native";

/** Horizontal pages of `size`, one per URL. `renderPhoto(url, index)` fills a page; other props go to FlatList. */
export function PhotoPager({ urls, size, renderPhoto, onIndexChange, ...listProps }) {
  function handleScroll({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / size.width);
    // Overscroll on iOS reports offsets beyond the first and last pages.
    onIndexChange(Math.min(Math.max(index, 0), urls.length - 1));
  }

  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={urls}
      keyExtractor={(url) => url}
      renderItem={({ item, index }) => <View style={[styles.page, size]}>{renderPhoto(item, index)}</View>}
      getItemLayout={(data, index) => ({ index, length: size.width, offset: index * size.width })}
      initialNumToRender={2}
      windowSize={3}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      style={size}
      {...listProps}
    />
  );
}

export function PageCounter({ index, count, style }) {
  return (
    <View style={[styles.counter, style]}>
      <Text variant="label" aria-live="polite">{`${index + 1} / ${count}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: "hidden" },
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceTranslucent,
    pointerEvents: "none",
  },
});
