import { Icon } from "@core/components/ui/Icon";
import { colors, radius, sizes } from "@themes";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const CANCEL_DISTANCE = 100;
const MAX_TAP_DURATION_MS = 300;
const HELD_SCALE = 1.3;
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/** Hold to record, release to send, slide left to cancel. A tap starts a hands-free recording instead. */
export function RecordButton({ isRecording, onStart, onFinish, onCancel, onHandsFree }) {
  const { t } = useTranslation();
  const touchStartRef = useRef(null);
  const offsetX = useSharedValue(0);
  const heldStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isRecording ? offsetX.get() : withTiming(0) },
      { scale: withTiming(isRecording ? HELD_SCALE : 1) },
    ],
  }));

  function handleGrant({ nativeEvent }) {
    touchStartRef.current = { pageX: nativeEvent.pageX, timestamp: nativeEvent.timestamp };
    offsetX.set(0);
    onStart();
  }

  function handleMove({ nativeEvent }) {
    const distance = Math.max(touchStartRef.current.pageX - nativeEvent.pageX, 0);
    offsetX.set(-distance);
    if (distance > CANCEL_DISTANCE) {
      onCancel();
    }
  }

  function handleRelease({ nativeEvent }) {
    if (nativeEvent.timestamp - touchStartRef.current.timestamp < MAX_TAP_DURATION_MS) {
      onHandsFree();
    } else if (isRecording) {
      onFinish();
    }
  }

  function startHandsFree() {
    onStart();
    onHandsFree();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t("messages.voice.record")}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={startHandsFree}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={onCancel}
    >
      <Animated.View style={[styles.button, heldStyle]}>
        <Icon name="mic" size={24} color={colors.textOnAccent} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.field,
    height: sizes.field,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    userSelect: "none",
  },
});
