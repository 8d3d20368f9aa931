import { colors, radius, sizes, spacing } from "@themes";
import { BlurView } from "expo-blur";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { TAB_BAR_BOTTOM_MARGIN } from "./useBottomInset";

const FADE_COLORS = [colors.backgroundTransparent, colors.background, colors.background];

/** The tab bar of the bottom-tabs navigator. Each tab's options give `title`, `icon` and `selectedIcon`. */
export function FloatingTabBar({ state, descriptors, navigation, insets }) {
  const bottom = insets.bottom + TAB_BAR_BOTTOM_MARGIN;

  function selectTab(route) {
    // useScrollToTop listens to this event.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      {/* Hides the content that would otherwise show between the bar and the edge of the screen. */}
      <LinearGradient colors={FADE_COLORS} style={[styles.fade, { height: bottom + sizes.tabBar / 2 }]} />
      <View style={[styles.bar, { bottom }]}>
        <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const { title, icon, selectedIcon } = descriptors[route.key].options;
            const isSelected = index === state.index;
            const color = isSelected ? colors.accent : colors.textSecondary;
            return (
              <Touchable
                key={route.key}
                role="tab"
                label={title}
                aria-selected={isSelected}
                onPress={() => selectTab(route)}
                style={styles.tab}
              >
                <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
                <Text variant="micro" color={color} allowFontScaling={false} numberOfLines={1}>
                  {title}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  bar: {
    position: "absolute",
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    height: sizes.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    overflow: "hidden",
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  tabs: { flex: 1, flexDirection: "row", paddingHorizontal: spacing.sm, backgroundColor: colors.surfaceTranslucent },
  tab: {
    flexGrow: 1,
    flexBasis: "auto",
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
  },
});
