import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { sizes, spacing } from "@themes";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const TAB_BAR_BOTTOM_MARGIN = spacing.sm;

/** Returns the space that keeps content clear of the home indicator and, in a tab, of the floating tab bar. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return insets.bottom + spacing.md + (isInTab ? TAB_BAR_BOTTOM_MARGIN + sizes.tabBar : 0);
}
