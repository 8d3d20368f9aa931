import { useNavigation } from "@react-navigation/native";
import { colors, radius } from "@themes";
import { StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { STACK_OFFSET, useCardMotion } from "../useCardMotion";
import { CardContent } from "./CardContent";
import { SwipeStamp } from "./SwipeStamp";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/** `state` is "top", "next", "liked" or "passed"; only the top card responds. `onSwipe` receives `isLiked`. */
export function SwipeCard({ vehicle, state, onSwipe }) {
  const navigation = useNavigation();
  const isTop = state === "top";

  function openVehicle() {
    navigation.navigate("VehicleDetail", { vehicleId: vehicle.id });
  }

  const { gesture, motionStyle, swipeRatio } = useCardMotion({
    vehicleId: vehicle.id,
    state,
    onSwipe,
    onTap: openVehicle,
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible={isTop}
        role="button"
        aria-hidden={!isTop}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openVehicle}
        style={[styles.card, !isTop && styles.inactive, motionStyle]}
      >
        <CardContent vehicle={vehicle} />
        <SwipeStamp decision="like" swipeRatio={swipeRatio} />
        <SwipeStamp decision="pass" swipeRatio={swipeRatio} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: STACK_OFFSET,
    left: 0,
    borderRadius: radius.sheet,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    transformOrigin: "bottom",
  },
  inactive: { pointerEvents: "none" },
});
